import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLLECTION_ICONS } from '../../components/entryIcons';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { RecordSet } from '../../domain/records';
import { MealSheet } from '../../sheets/entry/meal/MealSheet';
import { MoodSheet } from '../../sheets/entry/mood/MoodSheet';
import { NewWorkoutSheet } from '../../sheets/entry/workout/NewWorkoutSheet';
import { openSheet } from '../../state/sheetStore';
import { colors, MIN_TOUCH_SIZE, radius } from '../../theme';
import { describeMeals, describeMood, describeWorkouts } from './describeHabits';

export interface HabitRowsProps {
  todayRecords: RecordSet;
}

/** Today's meals, workouts and mood. The whole of each row is its quick button. */
export function HabitRows({ todayRecords }: HabitRowsProps): ReactElement {
  const rows = [
    {
      ...COLLECTION_ICONS.meals,
      title: 'Meals',
      subtitle: describeMeals(todayRecords.meals),
      'aria-label': 'Log meal',
      onPress: () => openSheet(<MealSheet />),
    },
    {
      ...COLLECTION_ICONS.workouts,
      title: 'Workout',
      subtitle: describeWorkouts(todayRecords.workouts),
      'aria-label': 'Log workout',
      onPress: () => openSheet(<NewWorkoutSheet />),
    },
    {
      ...COLLECTION_ICONS.moods,
      title: 'Mood',
      subtitle: describeMood(todayRecords.moods[0]),
      'aria-label': 'Log mood',
      onPress: () => openSheet(<MoodSheet />),
    },
  ];
  return (
    <RowGroup>
      {rows.map(row => (
        <ListRow
          key={row.title}
          {...row}
          // The label hides the subtitle from screen readers, and users can turn hints off.
          accessibilityValue={{ text: row.subtitle }}
          trailing={
            <View style={styles.plus}>
              <Plus size={20} color={colors.textPrimary} />
            </View>
          }
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  plus: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.controlBackground,
  },
});
