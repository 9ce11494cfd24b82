import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Calendar from 'lucide-react-native/icons/calendar';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { Choice } from '../../components/choices';
import { MessageCard } from '../../components/MessageCard';
import { Pill } from '../../components/Pill';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { RECORD_NOUNS } from '../../domain/labels';
import { useToday } from '../../hooks/contexts';
import { openSheet } from '../../state/sheetStore';
import { colors, spacing } from '../../theme';
import type { IsoDate } from '../../utils/dates';
import { formatDate } from '../../utils/formatDate';
import { JumpToDateSheet } from './JumpToDateSheet';
import type { LogFilter } from './loadLogPage';
import { LogList } from './LogList';
import { useLogItems } from './useLogItems';

const FILTER_CHOICES: Choice<LogFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'measurements', label: 'Body' },
  { value: 'meals', label: 'Meals' },
  { value: 'workouts', label: 'Workouts' },
  { value: 'moods', label: 'Mood' },
];

function describeEmptyLog(filter: LogFilter, startDate: IsoDate | null): string {
  const noun = filter === 'all' ? 'entries' : `${RECORD_NOUNS[filter]}s`;
  return startDate === null
    ? `Add ${noun} from the Today tab.`
    : `There are no ${noun} on or before that day.`;
}

export function LogScreen(): ReactElement {
  const today = useToday();
  const [filter, setFilter] = useState<LogFilter>('all');
  const [startDate, setStartDate] = useState<IsoDate | null>(null);
  const query = useLogItems(filter, startDate);

  function openJumpSheet(): void {
    openSheet(
      <JumpToDateSheet
        initialDate={startDate ?? today}
        onJump={date => setStartDate(date < today ? date : null)}
      />,
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return (
    <Screen
      title="Log"
      action={<Pill icon={Calendar} label="Jump to date" onPress={openJumpSheet} />}
      isScrollable={false}
    >
      <SegmentedControl label="Show" choices={FILTER_CHOICES} value={filter} onChange={setFilter} />
      {startDate !== null && (
        <View style={styles.jumpNotice}>
          <AppText variant="caption" color={colors.textSecondary} style={styles.jumpText}>
            {formatDate(startDate, 'dayMonthYear')} and earlier
          </AppText>
          <Pill icon={ArrowUp} label="Latest" onPress={() => setStartDate(null)} />
        </View>
      )}
      {query.isSuccess && query.data.length > 0 ? (
        <View style={styles.list}>
          <LogList key={`${filter}/${startDate}`} items={query.data} onEndReached={loadNextPage} />
        </View>
      ) : (
        <ScrollView>
          <QueryContent query={query}>
            {() => (
              <MessageCard
                icon={List}
                title="Nothing logged."
                message={describeEmptyLog(filter, startDate)}
              />
            )}
          </QueryContent>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  jumpNotice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  jumpText: { flex: 1 },
  list: { flex: 1, marginTop: -spacing.xs },
});
