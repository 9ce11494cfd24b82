/** The spreadsheet export: one CSV row for each day that has an entry. */
import { ascending, mean } from 'd3-array';
import Papa from 'papaparse';
import type { IsoDate } from '../utils/dates';
import { roundTo } from '../utils/formatNumber';
import { mapInSlices, type ProgressListener } from '../utils/slices';
import { convertFromMetric, type UnitSettings } from '../utils/units';
import { PHASE_KIND_LABELS, WORKOUT_TYPE_LABELS } from './labels';
import { getMeasureUnit, MEASURE_LABELS, MEASURE_LIMITS, MEASURES, type Measure } from './measures';
import { computePhaseSpans, findPhaseSpan } from './phases';
import {
  getRecordDate,
  type AnyRecord,
  type Meal,
  type Measurement,
  type Mood,
  type Phase,
  type RecordSet,
  type Workout,
} from './records';
import { sumDurations } from './workouts';

interface Day {
  date: IsoDate;
  measurements: Measurement[];
  meals: Meal[];
  workouts: Workout[];
  moods: Mood[];
  phase: Phase | undefined;
}

/** Null and undefined are written as an empty cell. */
type Cell = string | number | null | undefined;

interface Column {
  header: string;
  getCell: (day: Day) => Cell;
}

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** Papa Parse's default pattern does not match text that contains a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;
const DECIMAL_COUNT = 2;

function roundMean(values: (number | null)[]): Cell {
  const average = mean(values);
  return average === undefined ? null : roundTo(average, DECIMAL_COUNT);
}

function createMeasureColumn(measure: Measure, units: UnitSettings): Column {
  const unit = getMeasureUnit(measure, units);
  // 350 kg would round up to 771.62 lb, which is over the limit when the file is imported.
  const scale = 10 ** DECIMAL_COUNT;
  const maximum = Math.floor(convertFromMetric(MEASURE_LIMITS[measure].max, unit) * scale) / scale;
  return {
    header: `${MEASURE_LABELS[measure]} (${unit})`,
    getCell: day =>
      roundMean(
        day.measurements.map(({ [measure]: reading }) =>
          reading === null ? null : Math.min(convertFromMetric(reading, unit), maximum),
        ),
      ),
  };
}

/** A day without meals is unknown, not zero. */
function countMeals({ meals }: Day, onPlan: boolean): Cell {
  return meals.length === 0 ? null : meals.filter(meal => meal.onPlan === onPlan).length;
}

function sumWorkoutMinutes({ workouts }: Day): Cell {
  return workouts.length === 0 ? null : sumDurations(workouts);
}

function joinTexts(texts: (string | null)[]): Cell {
  return texts.filter(Boolean).join(' | ') || null;
}

function joinNotes(records: { note: string | null }[]): Cell {
  return joinTexts(records.map(record => record.note));
}

const HABIT_COLUMNS: Column[] = [
  { header: 'Meals on plan', getCell: day => countMeals(day, true) },
  { header: 'Meals off plan', getCell: day => countMeals(day, false) },
  { header: 'Workouts', getCell: day => day.workouts.length },
  { header: 'Workout minutes', getCell: sumWorkoutMinutes },
  {
    header: 'Workout types',
    getCell: day => joinTexts(day.workouts.map(workout => WORKOUT_TYPE_LABELS[workout.type])),
  },
  { header: 'Effort (1-5)', getCell: day => roundMean(day.workouts.map(({ effort }) => effort)) },
  { header: 'Mood (1-5)', getCell: day => day.moods[0]?.score },
  { header: 'Stress (1-5)', getCell: day => day.moods[0]?.stress },
  { header: 'Phase', getCell: day => day.phase && PHASE_KIND_LABELS[day.phase.kind] },
  { header: 'Measurement notes', getCell: day => joinNotes(day.measurements) },
  { header: 'Meal notes', getCell: day => joinNotes(day.meals) },
  { header: 'Workout notes', getCell: day => joinNotes(day.workouts) },
  { header: 'Mood notes', getCell: day => joinNotes(day.moods) },
];

/** Fills a plain Map, because d3's `group` is several times slower on Hermes. */
function groupByDay(records: RecordSet): Day[] {
  const phaseSpans = computePhaseSpans(records.phases);
  const days = new Map<IsoDate, Day>();

  function getDay(record: AnyRecord): Day {
    const date = getRecordDate(record);
    let day = days.get(date);
    if (day === undefined) {
      const phase = findPhaseSpan(phaseSpans, date)?.phase;
      day = { date, phase, measurements: [], meals: [], workouts: [], moods: [] };
      days.set(date, day);
    }
    return day;
  }

  records.measurements.forEach(measurement => getDay(measurement).measurements.push(measurement));
  records.meals.forEach(meal => getDay(meal).meals.push(meal));
  records.workouts.forEach(workout => getDay(workout).workouts.push(workout));
  records.moods.forEach(mood => getDay(mood).moods.push(mood));
  return Array.from(days.values()).sort((first, second) => ascending(first.date, second.date));
}

function formatRow(cells: Cell[]): string {
  return Papa.unparse([cells], { escapeFormulae: FORMULA_PATTERN }) + LINE_END;
}

export async function serializeSpreadsheet(
  records: RecordSet,
  units: UnitSettings,
  onProgress?: ProgressListener,
): Promise<string> {
  const columns: Column[] = [
    { header: 'Date', getCell: day => day.date },
    ...MEASURES.map(measure => createMeasureColumn(measure, units)),
    ...HABIT_COLUMNS,
  ];
  const rows = await mapInSlices(
    groupByDay(records),
    day => formatRow(columns.map(column => column.getCell(day))),
    onProgress,
  );
  return BYTE_ORDER_MARK + formatRow(columns.map(column => column.header)) + rows.join('');
}
