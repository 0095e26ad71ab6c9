import moment from 'moment';

import type { EntryDetails } from '../../domain/records';
import { listRefusedEntries } from '../../services/database/entries';
import {
  listRefusedWorkers,
  removeRefusedWorker,
  type RefusedWorker,
} from '../../services/database/provisional-workers';
import {
  countEntriesSyncedSince,
  getSyncCounts,
  type SyncCounts,
} from '../../services/database/sync-status';
import { api, createRead, createWrite } from './base';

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
    /** An upload invalidates `Entry`, whichever kinds of record it carried. */
    listRefusedWorkers: build.query<RefusedWorker[], void>({
      queryFn: createRead(listRefusedWorkers),
      providesTags: ['Entry', 'Worker'],
    }),
    removeRefusedWorker: build.mutation<void, string>({
      queryFn: createWrite(removeRefusedWorker),
      invalidatesTags: ['Worker', 'TagLink'],
    }),
  }),
});

export const {
  useGetSyncCountsQuery,
  useCountEntriesSyncedTodayQuery,
  useListRefusedEntriesQuery,
  useListRefusedWorkersQuery,
  useRemoveRefusedWorkerMutation,
} = syncApi;
