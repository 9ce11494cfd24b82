import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices, useToday } from '../../hooks/contexts';
import { countDaysBetween, type IsoDate } from '../../utils/dates';
import { formatCount } from '../../utils/formatNumber';
import { toLocalDate, type Timestamp } from '../../utils/timestamps';

const LAST_EXPORT_QUERY_KEY = ['lastExportAt'];

function describeLastExport(lastExportAt: Timestamp | null, today: IsoDate): string {
  if (lastExportAt === null) {
    return 'never exported';
  }
  const dayCount = countDaysBetween(toLocalDate(new Date(lastExportAt)), today);
  if (dayCount <= 0) {
    return 'last exported today';
  }
  return `last exported ${dayCount === 1 ? 'yesterday' : `${formatCount(dayCount, 'day')} ago`}`;
}

export interface LastExport {
  /** "last exported 12 days ago" or "never exported". Null until the preference has been read. */
  description: string | null;
  /** Stores the current time as that of the last backup export. */
  recordExport: () => Promise<void>;
}

export function useLastExport(): LastExport {
  const { clock, preferences } = useServices();
  const today = useToday();
  const queryClient = useQueryClient();
  const { data: lastExportAt } = useQuery({
    queryKey: LAST_EXPORT_QUERY_KEY,
    queryFn: () => preferences.get('lastExportAt'),
  });

  return {
    description: lastExportAt === undefined ? null : describeLastExport(lastExportAt, today),
    recordExport: async () => {
      await preferences.set('lastExportAt', clock.getNow().toISOString());
      await queryClient.invalidateQueries({ queryKey: LAST_EXPORT_QUERY_KEY });
    },
  };
}
