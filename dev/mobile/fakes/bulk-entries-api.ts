import type { EntryDetails } from '@yieldband/mobile/domain/records';
import { saveEntries, type NewEntry } from '@yieldband/mobile/services/database/entries';
import { api, createCaptureWrite } from '@yieldband/mobile/store/api/base';

/** Stands in for Capture: it stores any number of entries the same way, and asks no question. */
export const bulkEntriesApi = api.injectEndpoints({
  endpoints: (build) => ({
    saveEntries: build.mutation<EntryDetails[], { sessionId: string; entries: NewEntry[] }>({
      queryFn: createCaptureWrite(saveEntries),
      invalidatesTags: ['Entry'],
    }),
  }),
});
