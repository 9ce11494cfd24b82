import Flag from 'lucide-react-native/icons/flag';
import Table from 'lucide-react-native/icons/table';
import { useEffect, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useSettings, useToday } from '../../hooks/contexts';
import { useScreenQuery } from '../../hooks/useRecordsQuery';
import { openSheet } from '../../state/sheetStore';
import { setCursorDay, useTrendsStore } from '../../state/trendsStore';
import { BodyCard } from './BodyCard';
import { HabitsCard } from './HabitsCard';
import { loadTrends } from './loadTrends';
import { PhaseListSheet } from './phases/PhaseListSheet';
import { RangeNavigator, RangeSelector } from './RangeControls';
import { RecompositionCard } from './RecompositionCard';
import { WeekTableSheet } from './weeks/WeekTableSheet';

export function TrendsScreen(): ReactElement {
  const today = useToday();
  const { healthOverlay } = useSettings();
  const selection = useTrendsStore(state => state.selection);
  const request = { selection, today, healthOverlay };
  const query = useScreenQuery(['trends', request], repo => loadTrends(repo, request));

  // Midnight or an edit can move the range away from the cursor's day.
  const { from, to } = query.data?.range ?? {};
  useEffect(() => setCursorDay(null), [from, to]);

  // The selector answers a tap at once, before the data of the new range has loaded.
  const shownSelection = query.isPlaceholderData ? selection : (query.data?.selection ?? selection);

  return (
    <Screen
      title="Trends"
      action={<Pill label="Phases" icon={Flag} onPress={() => openSheet(<PhaseListSheet />)} />}
    >
      <RangeSelector selection={shownSelection} />
      <QueryContent query={query}>
        {data => (
          <>
            <RangeNavigator data={data} />
            <RecompositionCard data={data} />
            <HabitsCard data={data} />
            <BodyCard data={data} />
            <RowGroup>
              <ListRow
                icon={Table}
                title="Week by week"
                subtitle="Every figure in this range"
                onPress={() => openSheet(<WeekTableSheet data={data} />)}
              />
            </RowGroup>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
