import {
  listGroupEntryIds,
  listSelectableEntries,
  type SelectableEntry,
} from '../../services/database/entry-selection';
import { api, createRead } from './base';

const entrySelectionApi = api.injectEndpoints({
  endpoints: (build) => ({
    listSelectableEntries: build.query<SelectableEntry[], string>({
      queryFn: createRead(listSelectableEntries),
      providesTags: ['Entry', 'Worker'],
    }),
    listGroupEntryIds: build.query<string[], string>({
      queryFn: createRead(listGroupEntryIds),
      providesTags: ['Entry'],
    }),
  }),
});

export const { useListSelectableEntriesQuery, useListGroupEntryIdsQuery } = entrySelectionApi;
