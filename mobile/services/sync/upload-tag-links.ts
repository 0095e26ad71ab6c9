import { RefusalError } from '../api/errors';
import { applyLinkOutcome, findNextLinkToUpload, type TagLinkRow } from '../database/tag-links';
import { sendWithCheckpoint } from './checkpoints';
import type { SyncContext } from './context';
import { createOutcome } from './retention';

/** These refuse the request, not the link, which therefore stays pending. */
const REQUEST_REFUSAL_CODES = [
  'unauthenticated',
  'not_authorized',
  'too_many_attempts',
  'server_restored',
];

async function sendLink(
  { database, client }: SyncContext,
  link: TagLinkRow,
): Promise<RefusalError | null> {
  const { id, workerId, kind, value, expectedHolderId, linkedBy, linkedAt } = link;
  try {
    await sendWithCheckpoint(database, (checkpoints) =>
      client.linkTag(
        { id, workerId, kind, value, expectedHolderId, linkedBy, linkedAt },
        checkpoints,
      ),
    );
    return null;
  } catch (error) {
    if (error instanceof RefusalError && !REQUEST_REFUSAL_CODES.includes(error.code)) return error;
    throw error;
  }
}

/** Sends the pending links in the order they were made, since each expects the ones before it. */
export async function uploadTagLinks(context: SyncContext): Promise<void> {
  const { database } = context;
  for (;;) {
    const link = await database.read(findNextLinkToUpload);
    if (link === undefined) return;
    const refusal = await sendLink(context, link);
    const outcome = createOutcome(context, refusal?.code ?? null);
    await database.write((db) => applyLinkOutcome(db, link, outcome, refusal?.holderId ?? null));
    context.onChange('tagLinks');
  }
}
