import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TimeChart, type TimeChartProps } from '../../components/charts/TimeChart';
import { isDrawable } from '../../components/charts/timeChartModel';
import { NEED_MORE_DATA_MESSAGE } from '../../domain/seriesText';
import { setCursorDay } from '../../state/trendsStore';
import { colors, radius, spacing } from '../../theme';

export interface TrendChartProps extends Omit<TimeChartProps, 'onCursorMove'> {
  /** Says what the chart needs before it can be drawn. */
  requirement: string;
}

/** A chart that moves the shared cursor, or "Need more data" in its place. */
export function TrendChart({ requirement, ...chartProps }: TrendChartProps): ReactElement {
  if (isDrawable(chartProps.model)) {
    return <TimeChart {...chartProps} onCursorMove={setCursorDay} />;
  }
  return (
    <View style={[styles.placeholder, { minHeight: chartProps.plotHeight }]}>
      <AppText variant="captionStrong" color={colors.textSecondary} align="center">
        {NEED_MORE_DATA_MESSAGE}
      </AppText>
      <AppText variant="caption" color={colors.textTertiary} align="center">
        {requirement}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.screenBackground,
  },
});
