import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import { RuleError, type SaveErrorCode } from '../../domain/errors';
import { advanceLifetime, getValidity } from '../../domain/sign-in-lifetime';
import type { Database, Queries, WriteContext } from '../../services/database/database';
import type { ThunkExtra, ThunkState } from '../thunk';

export interface DataError {
  code: SaveErrorCode;
  /** For developers. Screens translate `code`. */
  message: string;
}

export const TAG_TYPES = [
  'MasterData',
  'Worker',
  'Session',
  'Entry',
  'TagLink',
  'ClockEvent',
] as const;

/** A disposable cache over SQLite. Each feature injects its endpoints. */
export const api = createApi({
  baseQuery: fakeBaseQuery<DataError>(),
  tagTypes: TAG_TYPES,
  endpoints: () => ({}),
});

type QueryFunction<Argument, Result> = (
  argument: Argument,
  queryApi: BaseQueryApi,
) => Promise<{ data: Result } | { error: DataError }>;

type Operation<Argument, Result> = (
  db: Queries,
  argument: Argument,
  context: WriteContext,
) => Promise<Result>;

// expo-sqlite's errors carry SQLite's message but no result code.
const DISK_FULL_MESSAGE = 'database or disk is full';

function toDataError(error: unknown): DataError {
  if (error instanceof RuleError) return { code: error.code, message: error.message };
  // Drizzle's wrapper lists the statement's parameters, which can include a national id.
  const message = String(error instanceof Error && error.cause ? error.cause : error);
  return { code: message.includes(DISK_FULL_MESSAGE) ? 'disk_full' : 'storage_error', message };
}

function createQueryFunction<Argument, Result>(
  mode: keyof Database,
  operation: Operation<Argument, Result>,
): QueryFunction<Argument, Result> {
  return async (argument, { extra, getState }) => {
    const { services, getDatabase, syncScheduler } = extra as ThunkExtra;
    const { companyId, supervisor } = (getState() as ThunkState).auth;
    if (companyId === null || (mode === 'write' && supervisor === null)) {
      return { error: { code: 'sign_in_expired', message: 'No supervisor is signed in' } };
    }
    const context: WriteContext = {
      now: services.system.getTime(),
      supervisorId: supervisor?.id ?? '',
      createUuid: () => services.system.createUuid(),
    };
    try {
      const data = await getDatabase(companyId)[mode]((db) => operation(db, argument, context));
      if (mode === 'write') syncScheduler.syncSoon();
      // RTK Query rejects `undefined` as data.
      return { data: (data ?? null) as Result };
    } catch (error) {
      return { error: toDataError(error) };
    }
  };
}

/** Returns a `queryFn` that runs `operation` on the current company's database. */
export function createRead<Argument, Result>(
  operation: Operation<Argument, Result>,
): QueryFunction<Argument, Result> {
  return createQueryFunction('read', operation);
}

/** Returns a `queryFn` that runs `operation` in one transaction, then schedules a sync. */
export function createWrite<Argument, Result>(
  operation: Operation<Argument, Result>,
): QueryFunction<Argument, Result> {
  return createQueryFunction('write', operation);
}

/** Like `createWrite`, for new work, which an expired sign-in may not record. */
export function createCaptureWrite<Argument, Result>(
  operation: Operation<Argument, Result>,
): QueryFunction<Argument, Result> {
  return (argument, queryApi) => {
    const { lifetime } = (queryApi.getState() as ThunkState).auth;
    return createWrite<Argument, Result>((db, _, context) => {
      if (lifetime === null || getValidity(advanceLifetime(lifetime, context.now)) === 'expired') {
        throw new RuleError('sign_in_expired', 'The phone has not synced for 7 days');
      }
      return operation(db, argument, context);
    })(argument, queryApi);
  };
}
