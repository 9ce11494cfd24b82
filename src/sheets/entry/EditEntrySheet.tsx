import type { ReactElement } from 'react';
import type { Entry } from '../../domain/records';
import { MealSheet } from './meal/MealSheet';
import { MeasurementSheet } from './measurement/MeasurementSheet';
import { MoodSheet } from './mood/MoodSheet';
import { WorkoutSheet } from './workout/WorkoutSheet';

export interface EditEntrySheetProps {
  entry: Entry;
}

export function EditEntrySheet({ entry }: EditEntrySheetProps): ReactElement {
  switch (entry.collection) {
    case 'measurements':
      return <MeasurementSheet stored={entry.record} />;
    case 'meals':
      return <MealSheet stored={entry.record} />;
    case 'workouts':
      return <WorkoutSheet stored={entry.record} />;
    case 'moods':
      return <MoodSheet stored={entry.record} />;
  }
}
