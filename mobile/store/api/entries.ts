import type { EntryDetails, SessionDetails } from '../../domain/records';
import {
  getEntry,
  listEntries,
  type EntryFilter,
  type EntryPage,
} from '../../services/database/entries';
import {
  editEntry,
  moveEntries,
  voidEntries,
  type EntryEdit,
  type EntryMove,
} from '../../services/database/entry-corrections';
import { api, createRead, createWrite } from './base';

export const entriesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getEntry: build.query<EntryDetails, string>({
      queryFn: createRead(getEntry),
      providesTags: ['Entry', 'Worker'],
    }),
    listEntries: build.infiniteQuery<EntryPage, EntryFilter, number | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      queryFn: createRead((db, { queryArg, pageParam }) => listEntries(db, queryArg, pageParam)),
      providesTags: ['Entry', 'Worker'],
    }),
    editEntry: build.mutation<void, EntryEdit>({
      queryFn: createWrite(editEntry),
      invalidatesTags: ['Entry'],
    }),
    voidEntries: build.mutation<void, { ids: string[]; reason: string }>({
      queryFn: createWrite(voidEntries),
      invalidatesTags: ['Entry'],
    }),
    moveEntries: build.mutation<SessionDetails, EntryMove>({
      queryFn: createWrite(moveEntries),
      invalidatesTags: ['Entry', 'Session'],
    }),
  }),
});

export const {
  useGetEntryQuery,
  useListEntriesInfiniteQuery,
  useEditEntryMutation,
  useVoidEntriesMutation,
  useMoveEntriesMutation,
} = entriesApi;
