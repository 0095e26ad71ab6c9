import type { Schemas } from '../api/client';
import { TransportError } from '../api/errors';
import type { Queries } from '../database/database';
import {
  FIRST_CURSOR,
  readUploadBatch,
  RECORD_KINDS,
  type RecordKind,
  type UploadCursor,
  type UploadRecords,
} from '../database/upload-batch';
import { applyOutcome, type RowVersion } from '../database/upload-queue';
import { sendWithCheckpoint } from './checkpoints';
import type { SyncContext } from './context';
import { createOutcome } from './retention';

const KINDS = Object.keys(RECORD_KINDS) as RecordKind[];

/** Sync rule 4: a response counts only if it answers exactly the records that were sent. */
function requireMatchingResults(
  records: UploadRecords,
  response: Schemas['UploadResponse'],
): Schemas['UploadResponse'] {
  for (const kind of KINDS) {
    const results = response[RECORD_KINDS[kind].resultsName];
    const isMatch =
      results.length === records[kind].length &&
      records[kind].every(({ id }, index) => results[index]?.id === id);
    if (!isMatch)
      throw new TransportError('invalid_response', `The results do not match the ${kind} sent`);
  }
  return response;
}

function groupByErrorCode(
  versions: RowVersion[],
  results: Schemas['UploadResult'][],
): Map<string | null, RowVersion[]> {
  const groups = new Map<string | null, RowVersion[]>();
  for (const [index, version] of versions.entries()) {
    const result = results[index];
    const errorCode = result?.status === 'ok' ? null : (result?.code ?? 'invalid_record');
    const group = groups.get(errorCode) ?? [];
    group.push(version);
    groups.set(errorCode, group);
  }
  return groups;
}

async function applyResults(
  db: Queries,
  context: SyncContext,
  records: UploadRecords,
  response: Schemas['UploadResponse'],
): Promise<void> {
  for (const kind of KINDS) {
    const { table, resultsName } = RECORD_KINDS[kind];
    for (const [errorCode, versions] of groupByErrorCode(records[kind], response[resultsName])) {
      await applyOutcome(db, table, versions, createOutcome(context, errorCode));
    }
  }
}

/** Uploads every record in `syncState`, and returns whether the server refused any. */
export async function uploadRecords(
  context: SyncContext,
  syncState: 'pending' | 'error',
): Promise<{ hasRefusals: boolean }> {
  const { database, client } = context;
  let hasRefusals = false;
  let cursor: UploadCursor | null = FIRST_CURSOR;
  while (cursor !== null) {
    const batchCursor: UploadCursor = cursor;
    const { records, nextCursor } = await database.read((db) =>
      readUploadBatch(db, syncState, batchCursor),
    );
    if (KINDS.every((kind) => records[kind].length === 0)) break;

    const response = await sendWithCheckpoint(database, async (checkpoints) =>
      requireMatchingResults(records, await client.uploadRecords(records, checkpoints)),
    );
    await database.write((db) => applyResults(db, context, records, response));
    context.onChange('records');
    hasRefusals ||= response.entryResults.some(({ status }) => status === 'error');
    cursor = nextCursor;
  }
  return { hasRefusals };
}
