/** The ranges that Trends can show, and the steps between them. */
import { addDays, getRangeEndingOn, type DateRange, type IsoDate } from '../utils/dates';
import type { PhaseSpan } from './phases';
import type { PhaseKind } from './records';

export const PERIOD_DAY_COUNTS = { '4w': 28, '12w': 84, '26w': 182 } as const;
export type Period = keyof typeof PERIOD_DAY_COUNTS;

/** A selection holds no date, so its range follows the current day. */
export type RangeSelection =
  | { kind: 'period'; period: Period; stepCount: number }
  | { kind: 'all' }
  | { kind: 'phase'; phaseId: string };

export const DEFAULT_SELECTION: RangeSelection = { kind: 'period', period: '12w', stepCount: 0 };

export interface RangeContext {
  today: IsoDate;
  /** The date of the earliest entry, or null when there is none. */
  earliestDate: IsoDate | null;
  phaseSpans: readonly PhaseSpan[];
}

export interface ResolvedRange {
  /** The requested selection, or the default when the requested phase no longer exists. */
  selection: RangeSelection;
  range: DateRange;
  /** Null unless a phase is selected. */
  phaseKind: PhaseKind | null;
  /** The selections one step earlier and later. Null where there is nothing to step to. */
  previous: RangeSelection | null;
  next: RangeSelection | null;
}

/** Returns the days of `period` that end `stepCount` periods before `today`. */
export function getPeriodRange(period: Period, today: IsoDate, stepCount = 0): DateRange {
  const dayCount = PERIOD_DAY_COUNTS[period];
  return getRangeEndingOn(addDays(today, -stepCount * dayCount), dayCount);
}

/** The latest phase runs until `today`, or for one day when travel has put it in the future. */
export function getPhaseRange({ phase, endDate }: PhaseSpan, today: IsoDate): DateRange {
  const from = phase.startDate;
  return { from, to: endDate ?? (today > from ? today : from) };
}

function toPhaseSelection(span: PhaseSpan | undefined): RangeSelection | null {
  return span === undefined ? null : { kind: 'phase', phaseId: span.phase.id };
}

export function resolveRange(selection: RangeSelection, context: RangeContext): ResolvedRange {
  const { today, earliestDate, phaseSpans } = context;
  switch (selection.kind) {
    case 'period': {
      const { period, stepCount } = selection;
      const range = getPeriodRange(period, today, stepCount);
      const hasEarlierEntries = earliestDate !== null && earliestDate < range.from;
      return {
        selection,
        range,
        phaseKind: null,
        previous: hasEarlierEntries ? { ...selection, stepCount: stepCount + 1 } : null,
        next: stepCount > 0 ? { ...selection, stepCount: stepCount - 1 } : null,
      };
    }
    case 'all': {
      const shortestRange = getPeriodRange('4w', today);
      const isLonger = earliestDate !== null && earliestDate < shortestRange.from;
      const range = isLonger ? { from: earliestDate, to: today } : shortestRange;
      return { selection, range, phaseKind: null, previous: null, next: null };
    }
    case 'phase': {
      const index = phaseSpans.findIndex(({ phase }) => phase.id === selection.phaseId);
      const span = phaseSpans[index];
      if (span === undefined) {
        return resolveRange(DEFAULT_SELECTION, context);
      }
      return {
        selection,
        range: getPhaseRange(span, today),
        phaseKind: span.phase.kind,
        previous: toPhaseSelection(phaseSpans[index - 1]),
        next: toPhaseSelection(phaseSpans[index + 1]),
      };
    }
  }
}
