/**
 * A worker's `nfcUid` and `qrCode` always equal the server's tags with the unsynced links replayed
 * over them in order. So a link applies at once, survives a download, and can be discarded.
 */
import { and, eq, getTableColumns, inArray, lt, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { toTimestamp } from '../../domain/dates';
import { requireRecord, RuleError } from '../../domain/errors';
import type { TagLink } from '../../domain/records';
import type { Queries, WriteContext } from './database';
import { provisionalWorkers, supervisors, tagLinks, workers } from './schema';
import type { UploadOutcome } from './upload-queue';
import { getFirstVersion } from './versions';
import { findWorkerByTag, getWorker, TAG_PROPERTIES } from './workers';

export const SERVER_TAG_PROPERTIES = { nfc: 'serverNfcUid', qr: 'serverQrCode' } as const;

export type NewTagLink = Pick<TagLink, 'workerId' | 'kind' | 'value' | 'expectedHolderId'>;
export type TagLinkRow = typeof tagLinks.$inferSelect;

export interface RefusedTagLink extends TagLink {
  workerName: string;
  /** `tag_in_use` for a conflict, or another error code of the server. */
  syncError: string | null;
  /** Who holds the tag on the server, in a conflict. Null if nobody does. */
  holderName: string | null;
}

async function applyLink(
  db: Queries,
  { workerId, kind, value }: NewTagLink,
  properties: typeof TAG_PROPERTIES | typeof SERVER_TAG_PROPERTIES = TAG_PROPERTIES,
): Promise<void> {
  const property = properties[kind];
  await db
    .update(workers)
    .set({ [property]: null })
    .where(eq(workers[property], value));
  await db
    .update(workers)
    .set({ [property]: value })
    .where(eq(workers.id, workerId));
}

export async function replayUnsyncedLinks(db: Queries): Promise<void> {
  await db
    .update(workers)
    .set({ nfcUid: workers.serverNfcUid, qrCode: workers.serverQrCode })
    // SQLite uses the partial index `workers_relinked` only for this exact condition.
    .where(sql`nfc_uid IS NOT server_nfc_uid OR qr_code IS NOT server_qr_code`);
  const links = await db
    .select()
    .from(tagLinks)
    .where(inArray(tagLinks.syncState, ['pending', 'error']))
    .orderBy(tagLinks.sequence);
  for (const link of links) await applyLink(db, link);
}

/** A newer link for the same tag or worker makes an older refusal obsolete. */
async function deleteSupersededRefusals(db: Queries, link: TagLinkRow): Promise<void> {
  const deletedLinks = await db
    .delete(tagLinks)
    .where(
      and(
        eq(tagLinks.syncState, 'error'),
        lt(tagLinks.sequence, link.sequence),
        eq(tagLinks.kind, link.kind),
        or(eq(tagLinks.value, link.value), eq(tagLinks.workerId, link.workerId)),
      ),
    )
    .returning({ id: tagLinks.id });
  if (deletedLinks.length > 0) await replayUnsyncedLinks(db);
}

export async function requireLinkPermission(db: Queries, supervisorId: string): Promise<void> {
  const supervisor = await db
    .select()
    .from(supervisors)
    .where(eq(supervisors.id, supervisorId))
    .get();
  if (!supervisor?.canLinkTags) {
    throw new RuleError('tag_linking_not_allowed', `Supervisor ${supervisorId} lacks canLinkTags`);
  }
}

async function enqueueLink(db: Queries, link: NewTagLink, context: WriteContext): Promise<void> {
  const { workerId, kind, value, expectedHolderId } = link;
  await requireLinkPermission(db, context.supervisorId);
  await db.insert(tagLinks).values({
    id: context.createUuid(),
    workerId,
    kind,
    value,
    expectedHolderId,
    linkedBy: context.supervisorId,
    linkedAt: toTimestamp(context.now),
    ...getFirstVersion(context.now),
  });
  await applyLink(db, link);
}

/** Throws `tag_in_use` unless the tag's holder on this phone is `expectedHolderId`. */
export async function linkTag(db: Queries, link: NewTagLink, context: WriteContext): Promise<void> {
  const worker = await getWorker(db, link.workerId);
  const holderId = (await findWorkerByTag(db, link))?.id ?? null;
  if (holderId === worker.id) return;
  if (holderId !== link.expectedHolderId) {
    throw new RuleError(
      'tag_in_use',
      `The tag's holder is ${holderId}, not ${link.expectedHolderId}`,
    );
  }
  await enqueueLink(db, { ...link, workerId: worker.id }, context);
}

export function listRefusedTagLinks(db: Queries): Promise<RefusedTagLink[]> {
  const holders = alias(workers, 'holders');
  return db
    .select({
      ...getTableColumns(tagLinks),
      workerName: workers.fullName,
      holderName: holders.fullName,
    })
    .from(tagLinks)
    .innerJoin(workers, eq(workers.id, tagLinks.workerId))
    .leftJoin(holders, eq(holders.id, tagLinks.actualHolderId))
    .where(eq(tagLinks.syncState, 'error'))
    .orderBy(tagLinks.sequence);
}

/** `move` takes the tag from the holder that the server reported; `discard` leaves it there. */
export async function resolveRefusedTagLink(
  db: Queries,
  { id, resolution }: { id: string; resolution: 'move' | 'discard' },
  context: WriteContext,
): Promise<void> {
  const [deletedLink] = await db
    .delete(tagLinks)
    .where(and(eq(tagLinks.id, id), eq(tagLinks.syncState, 'error')))
    .returning();
  const link = requireRecord(deletedLink, 'Refused TagLink', id);
  if (resolution === 'move') {
    await enqueueLink(db, { ...link, expectedHolderId: link.actualHolderId }, context);
  }
  await replayUnsyncedLinks(db);
}

/** Returns nothing while the next link's worker is still pending: the server would refuse it. */
export async function findNextLinkToUpload(db: Queries): Promise<TagLinkRow | undefined> {
  const [next] = await db
    .select({ link: tagLinks, workerSyncState: provisionalWorkers.syncState })
    .from(tagLinks)
    .leftJoin(provisionalWorkers, eq(provisionalWorkers.id, tagLinks.workerId))
    .where(eq(tagLinks.syncState, 'pending'))
    .orderBy(tagLinks.sequence)
    .limit(1);
  return next?.workerSyncState === 'pending' ? undefined : next?.link;
}

/** `actualHolderId` is the holder that a `tag_in_use` refusal named. */
export async function applyLinkOutcome(
  db: Queries,
  link: TagLinkRow,
  outcome: UploadOutcome,
  actualHolderId: string | null,
): Promise<void> {
  await db
    .update(tagLinks)
    .set({ ...outcome, actualHolderId })
    .where(eq(tagLinks.id, link.id));
  // An accepted link stays in effect until the download brings the server's own rows.
  if (outcome.syncState === 'synced') await applyLink(db, link, SERVER_TAG_PROPERTIES);
  await deleteSupersededRefusals(db, link);
}
