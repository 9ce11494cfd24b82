import type { ReactElement } from 'react';
import { QueryContent } from '../../../components/QueryContent';
import type { Repo } from '../../../db/Repo';
import type { Workout } from '../../../domain/records';
import { useServices } from '../../../hooks/contexts';
import { useSheetQuery } from '../../../hooks/useRecordsQuery';
import { SheetLayout } from '../../SheetLayout';
import { WorkoutSheet } from './WorkoutSheet';

async function findNewestWorkout(repo: Repo): Promise<Workout | null> {
  const [date] = await repo.listDates('workouts', { order: 'descending', limit: 1 });
  const workouts = date === undefined ? [] : await repo.listRecords('workouts', { from: date });
  return workouts.at(-1) ?? null;
}

/** Loads the last-used workout, then shows the workout sheet with it as the defaults. */
export function NewWorkoutSheet(): ReactElement {
  const { preferences } = useServices();
  const query = useSheetQuery(
    ['lastWorkout'],
    async repo => (await preferences.get('lastWorkout')) ?? findNewestWorkout(repo),
  );
  if (query.data !== undefined) {
    return <WorkoutSheet lastUsed={query.data} />;
  }
  return (
    <SheetLayout title="Workout">
      <QueryContent query={query}>{() => null}</QueryContent>
    </SheetLayout>
  );
}
