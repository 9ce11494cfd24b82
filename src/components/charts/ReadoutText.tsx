import type { ReactElement } from 'react';
import { MAX_COMPACT_FONT_SCALE } from '../../theme';
import { AppText, type AppTextProps } from '../AppText';

/** Text that follows the cursor. It never wraps, so no chart moves under a drag. */
export function ReadoutText(props: AppTextProps): ReactElement {
  return (
    <AppText
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      {...props}
    />
  );
}
