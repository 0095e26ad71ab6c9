import { getLocalDate } from '../../domain/dates';
import type { CrewClock } from '../../services/database/clock-events';
import { useGetCrewClockQuery } from '../../store/api/crew-clock';
import { useGetMasterDataQuery } from '../../store/api/master-data';
import { useFormatters } from '../common/useFormatters';

/** A shift becomes overdue with time alone. */
const REFRESH_INTERVAL_MS = 60_000;

export function useIsCrewClockEnabled(): boolean {
  return useGetMasterDataQuery().data?.company?.usesCrewClock ?? false;
}

export function useCrewClock(): { data?: CrewClock; isError: boolean; refetch: () => unknown } {
  return useGetCrewClockQuery(undefined, {
    pollingInterval: REFRESH_INTERVAL_MS,
    refetchOnMountOrArgChange: true,
  });
}

/** Returns a formatter that names the day of a time unless it is today. */
export function useClockTimeFormatter(): (timestamp: string) => string {
  const { today, formatTime, formatDayAndTime } = useFormatters();
  return (timestamp) =>
    getLocalDate(timestamp) === today ? formatTime(timestamp) : formatDayAndTime(timestamp);
}
