import type { Tag, WorkerDetails } from '../../domain/records';
import { addProvisionalWorker, type NewWorker } from '../../services/database/provisional-workers';
import { getWorkerSummary, type WorkerSummary } from '../../services/database/worker-summary';
import { findWorkerByTag, searchWorkers, type WorkerSearch } from '../../services/database/workers';
import { api, createCaptureWrite, createRead } from './base';

export const workersApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchWorkers: build.query<WorkerDetails[], WorkerSearch>({
      queryFn: createRead(searchWorkers),
      providesTags: ['Worker'],
    }),
    findWorkerByTag: build.query<WorkerDetails | null, Tag>({
      queryFn: createRead(findWorkerByTag),
      providesTags: ['Worker'],
    }),
    getWorkerSummary: build.query<WorkerSummary, { sessionId: string; workerId: string }>({
      queryFn: createRead(getWorkerSummary),
      providesTags: ['MasterData', 'Worker', 'Entry'],
    }),
    addWorker: build.mutation<WorkerDetails, NewWorker>({
      queryFn: createCaptureWrite(addProvisionalWorker),
      invalidatesTags: ['Worker', 'TagLink'],
    }),
  }),
});

export const {
  useSearchWorkersQuery,
  useLazyFindWorkerByTagQuery,
  useGetWorkerSummaryQuery,
  useAddWorkerMutation,
} = workersApi;
