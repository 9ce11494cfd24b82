import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useSettings, useToday } from '../../hooks/contexts';
import { useScreenQuery } from '../../hooks/useRecordsQuery';
import { MeasurementSheet } from '../../sheets/entry/measurement/MeasurementSheet';
import { openSheet } from '../../state/sheetStore';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/formatDate';
import { HabitRows } from './HabitRows';
import { loadToday } from './loadToday';
import { MeasureChip } from './MeasureChip';
import { RecompositionCard } from './RecompositionCard';
import { WelcomeCard } from './WelcomeCard';

export function TodayScreen(): ReactElement {
  const today = useToday();
  const units = useSettings();
  const query = useScreenQuery(['today', today, units.weightUnit, units.lengthUnit], repo =>
    loadToday(repo, today, units),
  );

  return (
    <Screen
      title="Today"
      overline={formatDate(today, 'long')}
      footer={
        <Button
          label="Log measurement"
          icon={Plus}
          onPress={() => openSheet(<MeasurementSheet />)}
        />
      }
    >
      <QueryContent query={query}>
        {({ hasEntries, recomposition, chipSeries, todayRecords }) => (
          <>
            {hasEntries ? (
              <>
                <RecompositionCard recomposition={recomposition} />
                <View style={styles.chips}>
                  {chipSeries.map(series => (
                    <MeasureChip key={series.measure} series={series} />
                  ))}
                </View>
              </>
            ) : (
              <WelcomeCard />
            )}
            <HabitRows todayRecords={todayRecords} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.sm },
});
