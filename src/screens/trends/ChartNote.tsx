import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { colors } from '../../theme';

export interface ChartNoteProps {
  children: string;
}

/** A line of legend beside a chart or a table. */
export function ChartNote({ children }: ChartNoteProps): ReactElement {
  return (
    <AppText variant="footnote" color={colors.textTertiary}>
      {children}
    </AppText>
  );
}
