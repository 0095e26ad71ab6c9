import type { DayEntry } from '../../domain/capture/worker-day';
import type { SessionChoices, SessionDetails, Tag, WorkerDetails } from '../../domain/records';
import {
  getReceipt,
  listWorkerDay,
  recordDelivery,
  type DeliveryRequest,
  type DeliveryResult,
  type Receipt,
} from '../../services/database/deliveries';
import { closeSession, createSession } from '../../services/database/sessions';
import { findWorkerByTag } from '../../services/database/workers';
import { api, createCaptureWrite, createRead } from './base';

export interface SessionChange {
  session: SessionDetails;
  change: Partial<SessionChoices>;
}

export const captureApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** A mutation, because a query would merge two reads of one tag and could answer from cache. */
    resolveTag: build.mutation<WorkerDetails | null, Tag>({
      queryFn: createRead(findWorkerByTag),
    }),
    recordDelivery: build.mutation<DeliveryResult, DeliveryRequest>({
      queryFn: createCaptureWrite(recordDelivery),
      // A save can fail because the session is closed, which the screen then has to show.
      invalidatesTags: (_, error) => (error ? ['Session'] : ['Entry']),
    }),
    getReceipt: build.query<Receipt, string[]>({
      queryFn: createRead(getReceipt),
      providesTags: ['Entry', 'Worker'],
      keepUnusedDataFor: 0,
    }),
    listWorkerDay: build.query<DayEntry[], { workerId: string; date: string }>({
      queryFn: createRead(listWorkerDay),
      providesTags: ['Entry', 'Worker'],
    }),
    /** Closes `session` and starts one that differs from it by `change`. */
    replaceSession: build.mutation<SessionDetails, SessionChange>({
      queryFn: createCaptureWrite(async (db, { session, change }, context) => {
        await closeSession(db, session.id, context);
        return createSession(db, { ...session, ...change }, context);
      }),
      invalidatesTags: ['Session'],
    }),
  }),
});

export const { useGetReceiptQuery, useListWorkerDayQuery, useReplaceSessionMutation } = captureApi;
