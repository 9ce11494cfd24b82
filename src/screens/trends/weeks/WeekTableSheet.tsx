import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { buildChoices } from '../../../components/choices';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useSettings } from '../../../hooks/contexts';
import { SheetLayout } from '../../../sheets/SheetLayout';
import { ChartNote } from '../ChartNote';
import type { TrendsData } from '../loadTrends';
import { getWeekColumns, type WeekSection } from './weekColumns';
import { HeaderRow, WeekRow } from './WeekRows';

const MAX_LIST_HEIGHT_FRACTION = 0.55;
/** In screen heights. Only this much of a long table is mounted at a time. */
const LIST_WINDOW_SIZE = 7;

const SECTION_LABELS: Record<WeekSection, string> = {
  body: 'Body',
  habits: 'Habits',
  health: 'Health',
};

const SECTION_NOTES: Record<WeekSection, string> = {
  body: 'Weekly averages, with the change from the week before. A dash means no data.',
  habits: 'Weeks run Monday to Sunday. A dash means no data, not zero.',
  health: 'Totals of the days that the health store has. A dash means no data.',
};

export interface WeekTableSheetProps {
  data: TrendsData;
}

export function WeekTableSheet({ data }: WeekTableSheetProps): ReactElement {
  const settings = useSettings();
  const maxHeight = useWindowDimensions().height * MAX_LIST_HEIGHT_FRACTION;
  const [section, setSection] = useState<WeekSection>('body');
  const newestFirst = useMemo(() => [...data.weeks].reverse(), [data]);
  const sections: WeekSection[] = settings.healthOverlay
    ? ['body', 'habits', 'health']
    : ['body', 'habits'];
  const columns = getWeekColumns(section, settings);

  return (
    <SheetLayout
      title="Week by week"
      isScrollable={false}
      footer={<ChartNote>{SECTION_NOTES[section]}</ChartNote>}
    >
      <SegmentedControl
        label="Figures"
        choices={buildChoices(sections, SECTION_LABELS)}
        value={section}
        onChange={setSection}
        isInset
      />
      <View style={styles.table}>
        <HeaderRow columns={columns} />
        <FlatList
          role="list"
          aria-label="Weeks"
          tabIndex={0}
          data={newestFirst}
          keyExtractor={week => week.weekStart}
          renderItem={({ item }) => <WeekRow columns={columns} week={item} />}
          windowSize={LIST_WINDOW_SIZE}
          style={{ maxHeight }}
        />
      </View>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  table: { flexShrink: 1 },
});
