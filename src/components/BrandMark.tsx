import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../theme';

export interface BrandMarkProps {
  size: number;
}

/** A flat weight line over a falling waist line. */
export function BrandMark({ size }: BrandMarkProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Rect width={72} height={72} rx={18} fill={colors.markBackground} />
        <Path d="M14 25H58" stroke={colors.seriesWeight} strokeWidth={5} strokeLinecap="round" />
        <Path
          d="M14 35C30 35 36 51 55 51"
          fill="none"
          stroke={colors.seriesWaist}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Circle cx={56} cy={51} r={5.5} fill={colors.seriesWaist} />
      </Svg>
    </View>
  );
}
