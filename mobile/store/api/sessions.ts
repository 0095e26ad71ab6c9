import type { SessionChoices, SessionDetails, Totals } from '../../domain/records';
import {
  closeSession,
  createSession,
  getSession,
  listSessions,
  reopenSession,
  type SessionFilter,
  type SessionWithTotals,
} from '../../services/database/sessions';
import {
  getSessionTotals,
  listWorkerTotals,
  type WorkerTotals,
} from '../../services/database/totals';
import { api, createCaptureWrite, createRead, createWrite } from './base';

export const sessionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSession: build.query<SessionDetails, string>({
      queryFn: createRead(getSession),
      providesTags: ['Session', 'MasterData'],
    }),
    /** The signed-in supervisor's sessions. */
    listSessions: build.query<SessionWithTotals[], Omit<SessionFilter, 'supervisorId'>>({
      queryFn: createRead((db, filter, { supervisorId }) =>
        listSessions(db, { ...filter, supervisorId }),
      ),
      providesTags: ['Session', 'Entry', 'MasterData'],
    }),
    getSessionTotals: build.query<Totals, string>({
      queryFn: createRead(getSessionTotals),
      providesTags: ['Entry'],
    }),
    listWorkerTotals: build.query<WorkerTotals[], string>({
      queryFn: createRead(listWorkerTotals),
      providesTags: ['Entry', 'Worker'],
    }),
    createSession: build.mutation<SessionDetails, SessionChoices>({
      queryFn: createCaptureWrite(createSession),
      invalidatesTags: ['Session'],
    }),
    closeSession: build.mutation<void, string>({
      queryFn: createWrite(closeSession),
      invalidatesTags: ['Session'],
    }),
    reopenSession: build.mutation<void, string>({
      queryFn: createCaptureWrite(reopenSession),
      invalidatesTags: ['Session'],
    }),
  }),
});

export const {
  useGetSessionQuery,
  useListSessionsQuery,
  useGetSessionTotalsQuery,
  useListWorkerTotalsQuery,
  useCreateSessionMutation,
  useCloseSessionMutation,
  useReopenSessionMutation,
} = sessionsApi;
