import { groups } from 'd3-array';
import * as v from 'valibot';
import { createLocalTimestamp, toLocalInstant } from '../../utils/timestamps';
import type { RecordFields, Workout } from '../records';
import { DURATION_LIMITS_MIN, durationSchema } from '../schemas';
import { convertRows, RowError, type Conversion, type TryRead } from './convertRows';
import type { WallClock } from './dateCells';
import { readNote } from './noteCells';
import { readCell, readDate, readQuantity, readWallClock, type ImportContext } from './readFields';
import { listDistinctCells, replaceCell, type Row } from './table';

type WorkoutFields = RecordFields<Workout>;

const DEFAULT_TIME = '12:00';
const MS_PER_MINUTE = 60_000;

/**
 * Keeps the first of the rows that share a start, since a training log has one row per set. A
 * duration that differs between those rows is a set's, so it is cleared.
 */
function collapseSets(context: ImportContext): Row[] {
  const durationIndex = context.mapping.columnIndexes.duration;
  return groups(context.table.rows, row => readCell(row, 'date', context)).flatMap(([, sets]) => {
    const durations = listDistinctCells(sets, durationIndex).filter(Boolean);
    const duration = durations.length === 1 ? durations.join() : '';
    return sets.slice(0, 1).map(row => replaceCell(row, durationIndex, duration));
  });
}

function toMinutes({ date, time }: WallClock): number {
  return toLocalInstant(date, time ?? DEFAULT_TIME).getTime() / MS_PER_MINUTE;
}

/** Returns null when the row has neither a duration nor an end that differs from its start. */
function readDurationMin(row: Row, start: WallClock, context: ImportContext): number | null {
  const endCell = readCell(row, 'endTime', context);
  const minutes =
    endCell === ''
      ? readQuantity(row, 'duration', context)?.value
      : toMinutes(readWallClock(endCell, context)) - toMinutes(start);
  if (!minutes) {
    return null;
  }
  const durationMin = Math.round(minutes);
  if (!v.is(durationSchema, durationMin)) {
    const { min, max } = DURATION_LIMITS_MIN;
    throw new RowError(
      `${durationMin} min is out of range. Duration must be between ${min} and ${max} min.`,
    );
  }
  return durationMin;
}

export function convertWorkouts(context: ImportContext): Promise<Conversion<WorkoutFields>> {
  const untimedDates = new Set<string>();

  function convertRow(row: Row, tryRead: TryRead): WorkoutFields | null {
    const start = readDate(row, context);
    // A timer that was left running gives a workout of unknown duration.
    const durationMin = tryRead(() => readDurationMin(row, start, context));
    // Some logs stamp each set with its own time. Without durations, a day is one workout.
    if (durationMin === null) {
      if (untimedDates.has(start.date)) {
        return null;
      }
      untimedDates.add(start.date);
    }
    return {
      timestamp: createLocalTimestamp(start.date, start.time ?? DEFAULT_TIME),
      type: context.mapping.workoutType,
      durationMin,
      effort: null,
      note: readNote(row, context),
    };
  }

  return convertRows(collapseSets(context), convertRow, context.onProgress);
}
