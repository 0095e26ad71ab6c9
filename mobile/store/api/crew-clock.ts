import {
  correctClockTime,
  getCrewClock,
  listRefusedClockEvents,
  recordClockAction,
  voidClockEvents,
  type ClockAction,
  type CrewClock,
  type RefusedClockEvents,
} from '../../services/database/clock-events';
import { api, createCaptureWrite, createRead, createWrite } from './base';

export const crewClockApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCrewClock: build.query<CrewClock, void>({
      queryFn: createRead((db, _, { now }) => getCrewClock(db, now)),
      providesTags: ['ClockEvent', 'Worker'],
    }),
    /** An expired sign-in may finish a shift, but not start one. */
    recordClockAction: build.mutation<number, ClockAction>({
      queryFn: (action, queryApi) => {
        const create = action.kind === 'clockIn' ? createCaptureWrite : createWrite;
        return create(recordClockAction)(action, queryApi);
      },
      invalidatesTags: ['ClockEvent'],
    }),
    correctClockTime: build.mutation<void, { ids: string[]; time: number }>({
      queryFn: createWrite(correctClockTime),
      invalidatesTags: ['ClockEvent'],
    }),
    voidClockEvents: build.mutation<void, string[]>({
      queryFn: createWrite(voidClockEvents),
      invalidatesTags: ['ClockEvent'],
    }),
    listRefusedClockEvents: build.query<RefusedClockEvents[], void>({
      queryFn: createRead(listRefusedClockEvents),
      providesTags: ['ClockEvent', 'Worker'],
    }),
  }),
});

export const {
  useGetCrewClockQuery,
  useRecordClockActionMutation,
  useCorrectClockTimeMutation,
  useVoidClockEventsMutation,
  useListRefusedClockEventsQuery,
} = crewClockApi;
