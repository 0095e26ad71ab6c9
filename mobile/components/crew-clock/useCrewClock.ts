import type { CrewClock } from '../../services/database/clock-events';
import { useGetCrewClockQuery } from '../../store/api/crew-clock';
import { useGetMasterDataQuery } from '../../store/api/master-data';

/** A shift becomes overdue with time alone. */
const REFRESH_INTERVAL_MILLISECONDS = 60_000;

export function useIsCrewClockEnabled(): boolean {
  return useGetMasterDataQuery().data?.company?.usesCrewClock ?? false;
}

export function useCrewClock(): { data?: CrewClock; isError: boolean; refetch: () => unknown } {
  return useGetCrewClockQuery(undefined, {
    pollingInterval: REFRESH_INTERVAL_MILLISECONDS,
    refetchOnMountOrArgChange: true,
  });
}
