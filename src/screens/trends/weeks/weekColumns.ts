/** The columns of the "Week by week" table, in sections that each fit a 320 pt screen. */
import { getMeasureUnit, MEASURE_LABELS, type Measure } from '../../../domain/measures';
import { formatAverage, formatChange } from '../../../domain/seriesText';
import type { WeekFigure } from '../../../domain/weekGroups';
import type { Week } from '../../../domain/weeks';
import { formatDate } from '../../../utils/formatDate';
import { formatDecimal, formatInteger, MISSING_VALUE } from '../../../utils/formatNumber';
import type { UnitSettings } from '../../../utils/units';
import { FIGURE_FORMATS } from '../weeklyReadout';

export type WeekSection = 'body' | 'habits' | 'health';

interface WeekField {
  figure: WeekFigure;
  spokenName: string;
  format: (value: number) => string;
}

interface WeekColumn {
  title: string;
  subtitle: string;
  /** The lines of each cell, from the top. */
  fields: WeekField[];
}

const HABIT_COLUMNS: WeekColumn[] = [
  {
    title: 'Meals',
    subtitle: 'on plan',
    fields: [
      { figure: 'adherencePct', spokenName: 'Meal adherence', format: FIGURE_FORMATS.adherencePct },
    ],
  },
  {
    title: 'Workouts',
    subtitle: 'minutes',
    fields: [
      { figure: 'workoutCount', spokenName: 'Workouts', format: formatInteger },
      { figure: 'workoutMinutes', spokenName: 'Workout minutes', format: formatInteger },
    ],
  },
  {
    title: 'Mood',
    subtitle: 'stress',
    fields: [
      { figure: 'moodAvg', spokenName: 'Mood', format: formatDecimal },
      { figure: 'stressAvg', spokenName: 'Stress', format: formatDecimal },
    ],
  },
];

const HEALTH_COLUMNS: WeekColumn[] = [
  {
    title: 'Exercise',
    subtitle: 'minutes',
    fields: [{ figure: 'exerciseMin', spokenName: 'Exercise minutes', format: formatInteger }],
  },
  {
    title: 'Energy',
    subtitle: 'active kcal',
    fields: [{ figure: 'activeEnergy', spokenName: 'Active energy', format: formatInteger }],
  },
];

function buildBodyColumn(measure: Measure, delta: WeekFigure, units: UnitSettings): WeekColumn {
  const unit = getMeasureUnit(measure, units);
  const title = MEASURE_LABELS[measure];
  return {
    title,
    subtitle: unit,
    fields: [
      { figure: measure, spokenName: title, format: value => formatAverage(value, unit) },
      {
        figure: delta,
        spokenName: `${title} change`,
        format: value => formatChange(value, unit, 2),
      },
    ],
  };
}

export function getWeekColumns(section: WeekSection, units: UnitSettings): WeekColumn[] {
  switch (section) {
    case 'body':
      return [
        buildBodyColumn('waistCm', 'waistDelta', units),
        buildBodyColumn('weightKg', 'weightDelta', units),
        buildBodyColumn('bodyFatPct', 'bodyFatDelta', units),
      ];
    case 'habits':
      return HABIT_COLUMNS;
    case 'health':
      return HEALTH_COLUMNS;
  }
}

/** Returns null when `week` has no value for the field. */
function formatField({ figure, format }: WeekField, week: Week): string | null {
  const value = week[figure];
  return value === null ? null : format(value);
}

/** Returns the lines of each cell in the row of `week`, starting with its date. */
export function formatCells(columns: readonly WeekColumn[], week: Week): string[][] {
  return [
    [formatDate(week.weekStart, 'dayMonth'), week.weekStart.slice(0, 4)],
    ...columns.map(({ fields }) => fields.map(field => formatField(field, week) ?? MISSING_VALUE)),
  ];
}

/** Returns what a screen reader says for the row of `week`. */
export function describeRow(columns: readonly WeekColumn[], week: Week): string {
  const figures = columns
    .flatMap(column => column.fields)
    .map(field => `${field.spokenName} ${formatField(field, week) ?? 'no data'}`);
  return `Week of ${formatDate(week.weekStart, 'dayMonthYear')}: ${figures.join(', ')}`;
}
