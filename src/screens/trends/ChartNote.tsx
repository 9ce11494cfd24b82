import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import type { Series } from '../../domain/series';
import { colors } from '../../theme';

export interface ChartNoteProps {
  children: string;
}

/** The legend under a chart. */
export function ChartNote({ children }: ChartNoteProps): ReactElement {
  return (
    <AppText variant="footnote" color={colors.textTertiary}>
      {children}
    </AppText>
  );
}

export interface DashedLineNoteProps {
  seriesList: readonly Series[];
}

/** Renders only when a line of `seriesList` has a dashed segment. */
export function DashedLineNote({ seriesList }: DashedLineNoteProps): ReactElement | null {
  const hasDashes = seriesList.some(series => series.points.some(point => point.isDashed));
  return hasDashes ? <ChartNote>Dashed: too few readings for a 7-day average.</ChartNote> : null;
}
