import { loadRecordSet } from '../../db/queries';
import type { Repo } from '../../db/Repo';
import { computeCompletedWeeks, type CompletedWeek } from '../../domain/insights/completedWeeks';
import type { PhaseKind } from '../../domain/records';
import { PHASE_KINDS } from '../../domain/schemas';
import type { IsoDate } from '../../utils/dates';

export interface InsightsRequest {
  today: IsoDate;
  healthOverlay: boolean;
}

export interface InsightsData {
  today: IsoDate;
  weeks: CompletedWeek[];
  /** The kinds of phase that the user has recorded. */
  phaseKinds: PhaseKind[];
}

/** Reduces the whole history to its weeks, so that changing a filter needs no further read. */
export async function loadInsightsData(
  repo: Repo,
  { today, healthOverlay }: InsightsRequest,
): Promise<InsightsData> {
  const [records, healthDays] = await Promise.all([
    loadRecordSet(repo),
    healthOverlay ? repo.listHealthDays() : [],
  ]);
  return {
    today,
    weeks: computeCompletedWeeks(records, healthDays, today),
    phaseKinds: PHASE_KINDS.filter(kind => records.phases.some(phase => phase.kind === kind)),
  };
}
