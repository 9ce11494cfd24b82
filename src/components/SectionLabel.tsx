import type { ReactElement } from 'react';
import { colors } from '../theme';
import { AppText, type AppTextProps } from './AppText';

/** The small uppercase label above a group or a figure. */
export function SectionLabel(props: AppTextProps): ReactElement {
  return <AppText variant="overline" color={colors.textTertiary} {...props} />;
}
