import { Office } from './office';
import { findRow, HttpError, type Schemas, type ServerState } from './state';

const MAXIMUM_BATCH_SIZE = 200;

export function getMasterData(state: ServerState, since: string | null): Schemas['MasterData'] {
  const tables = Object.entries(state.master).map(([name, rows]) => [
    name,
    rows.filter(({ updatedAt }) => since === null || updatedAt > since),
  ]);
  return {
    nextSince: state.company.updatedAt,
    company: state.company,
    ...Object.fromEntries(tables),
  };
}

function storeNewest<Row extends { id: string; updatedAt: string }>(
  rows: Record<string, Row>,
  row: Row,
) {
  const storedRow = rows[row.id];
  if (!storedRow || storedRow.updatedAt < row.updatedAt) rows[row.id] = row;
}

function storeWorker(
  state: ServerState,
  worker: Schemas['WorkerUpload'],
): Schemas['ErrorCode'] | null {
  const { id, fullName, nationalId = null, contractorId = null } = worker;
  if (findRow(state, 'workers', id)) return null;
  if (contractorId && !findRow(state, 'contractors', contractorId)) return 'unknown_reference';
  new Office(state).addWorker({ id, fullName, nationalId, contractorId, provisional: true });
  return null;
}

function storeSession(
  state: ServerState,
  session: Schemas['SessionUpload'],
): Schemas['ErrorCode'] | null {
  if (!findRow(state, 'fields', session.fieldId)) return 'unknown_field';
  storeNewest(state.sessions, session);
  return null;
}

function storeEntry(
  state: ServerState,
  entry: Schemas['EntryUpload'],
): Schemas['ErrorCode'] | null {
  const worker = findRow(state, 'workers', entry.workerId);
  if (!worker || !state.sessions[entry.sessionId]) {
    state.refusedEntries[entry.id] = entry;
    return worker ? 'unknown_session' : 'unknown_worker';
  }
  delete state.refusedEntries[entry.id];
  storeNewest(state.entries, { ...entry, workerId: worker.mergedIntoId ?? worker.id });
  return null;
}

function storeClockEvent(
  state: ServerState,
  event: Schemas['ClockEventUpload'],
): Schemas['ErrorCode'] | null {
  const worker = findRow(state, 'workers', event.workerId);
  if (!worker) return 'unknown_worker';
  storeNewest(state.clockEvents, { ...event, workerId: worker.mergedIntoId ?? worker.id });
  return null;
}

export function uploadRecords(
  state: ServerState,
  request: Schemas['UploadRequest'],
): Schemas['UploadResponse'] {
  if (Object.values(request).some((records) => records.length > MAXIMUM_BATCH_SIZE)) {
    throw new HttpError(422, 'invalid_request');
  }
  const storeAll = <Row extends { id: string }>(
    rows: Row[] | undefined,
    store: (state: ServerState, row: Row) => Schemas['ErrorCode'] | null,
  ) =>
    (rows ?? []).map((row): Schemas['UploadResult'] => {
      const code = store(state, row);
      return { id: row.id, status: code ? 'error' : 'ok', code, message: code };
    });
  return {
    workerResults: storeAll(request.workers, storeWorker),
    sessionResults: storeAll(request.sessions, storeSession),
    entryResults: storeAll(request.entries, storeEntry),
    clockEventResults: storeAll(request.clockEvents, storeClockEvent),
  };
}

export function linkTag(
  state: ServerState,
  link: Schemas['TagLinkRequest'],
): Schemas['TagLinkRequest'] {
  if (state.tagLinks.some(({ id }) => id === link.id)) return link;
  if (!findRow(state, 'supervisors', link.linkedBy ?? '')?.canLinkTags) {
    throw new HttpError(403, 'permission_denied');
  }
  if (!findRow(state, 'workers', link.workerId)) throw new HttpError(422, 'unknown_worker');

  const property = link.kind === 'nfc' ? 'nfcUid' : 'qrCode';
  const holderId =
    state.master.workers.find((worker) => worker[property] === link.value)?.id ?? null;
  if (holderId !== link.workerId && holderId !== link.expectedHolderId) {
    throw new HttpError(409, 'tag_in_use', { holderId });
  }
  const office = new Office(state);
  if (holderId) office.update('workers', holderId, { [property]: null });
  office.update('workers', link.workerId, { [property]: link.value });
  state.tagLinks.push(link);
  return link;
}
