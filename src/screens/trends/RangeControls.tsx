import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { Choice } from '../../components/choices';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { PHASE_KIND_LABELS } from '../../domain/labels';
import type { Period, RangeSelection } from '../../domain/seriesRanges';
import { selectTrendsRange } from '../../state/trendsStore';
import { phaseColors, spacing } from '../../theme';
import { formatDateRange } from '../../utils/formatDate';
import type { TrendsData } from './loadTrends';

type RangeChoice = Period | 'all';

const RANGE_CHOICES: Choice<RangeChoice>[] = [
  { value: '4w', label: '4w' },
  { value: '12w', label: '12w' },
  { value: '26w', label: '26w' },
  { value: 'all', label: 'All' },
];

function toChoice(selection: RangeSelection): RangeChoice | null {
  if (selection.kind === 'phase') {
    return null;
  }
  return selection.kind === 'all' ? 'all' : selection.period;
}

function toSelection(choice: RangeChoice): RangeSelection {
  return choice === 'all' ? { kind: 'all' } : { kind: 'period', period: choice, stepCount: 0 };
}

export interface RangeSelectorProps {
  selection: RangeSelection;
}

export function RangeSelector({ selection }: RangeSelectorProps): ReactElement {
  return (
    <SegmentedControl
      label="Range"
      choices={RANGE_CHOICES}
      value={toChoice(selection)}
      onChange={choice => selectTrendsRange(toSelection(choice))}
    />
  );
}

export interface RangeNavigatorProps {
  data: TrendsData;
}

/** The dates of the range, between arrows that step by one period or one phase. */
export function RangeNavigator({ data }: RangeNavigatorProps): ReactElement {
  const { range, today, phaseKind, previous, next } = data;
  const noun = phaseKind === null ? 'range' : 'phase';
  return (
    <View style={styles.navigator}>
      <IconButton
        icon={ChevronLeft}
        label={`Earlier ${noun}`}
        variant="plain"
        disabled={previous === null}
        onPress={() => previous && selectTrendsRange(previous)}
      />
      <View accessible aria-live="polite" style={styles.title}>
        {phaseKind !== null && (
          <AppText variant="overline" color={phaseColors[phaseKind]} align="center">
            {PHASE_KIND_LABELS[phaseKind]}
          </AppText>
        )}
        <AppText variant="bodyStrong" align="center">
          {formatDateRange(range, today)}
        </AppText>
      </View>
      <IconButton
        icon={ChevronRight}
        label={`Later ${noun}`}
        variant="plain"
        disabled={next === null}
        onPress={() => next && selectTrendsRange(next)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.xs },
  title: { flex: 1 },
});
