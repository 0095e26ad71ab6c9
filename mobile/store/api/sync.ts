import moment from 'moment';

import type { EntryDetails } from '../../domain/records';
import { listRefusedEntries } from '../../services/database/entries';
import {
  countEntriesSyncedSince,
  getSyncCounts,
  type SyncCounts,
} from '../../services/database/sync-status';
import { api, createRead } from './base';

export const syncApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Also works while signed out, for the company that signed in last. */
    getSyncCounts: build.query<SyncCounts, void>({
      queryFn: createRead(getSyncCounts),
      providesTags: ['Entry', 'TagLink', 'ClockEvent'],
    }),
    countEntriesSyncedToday: build.query<number, void>({
      queryFn: createRead((db, _, { now }) =>
        countEntriesSyncedSince(db, moment(now).startOf('day').toISOString()),
      ),
      providesTags: ['Entry'],
    }),
    listRefusedEntries: build.query<EntryDetails[], void>({
      queryFn: createRead(listRefusedEntries),
      providesTags: ['Entry', 'Worker'],
    }),
  }),
});

export const {
  useGetSyncCountsQuery,
  useCountEntriesSyncedTodayQuery,
  useListRefusedEntriesQuery,
} = syncApi;
