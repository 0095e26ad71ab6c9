import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tag, WorkerDetails } from '../../domain/records';
import { getLinkRefusal, getNextWorker } from '../../domain/tags';
import { useLinkTagMutation } from '../../store/api/tag-links';
import { useLazyFindWorkerByTagQuery } from '../../store/api/workers';
import { showToast, type ToastContent } from '../common/toast';
import { useFeedback } from '../common/useFeedback';
import { useSave } from '../common/useSave';

interface TagConflict {
  tag: Tag;
  holder: WorkerDetails;
}

interface TagLinking {
  worker: WorkerDetails | null;
  /** Set while the supervisor is asked whether to move a tag. */
  conflict: TagConflict | null;
  selectWorker(worker: WorkerDetails | null): void;
  /** Undefined when nobody else is waiting. */
  skipWorker: (() => void) | undefined;
  readTag(tag: Tag): void;
  moveTag(): void;
  keepTag(): void;
}

/** Links each tag to the selected worker, then selects the next of `untaggedWorkers`. */
export function useTagLinking(untaggedWorkers: WorkerDetails[]): TagLinking {
  const { t } = useTranslation('tagLink');
  const playFeedback = useFeedback();
  const save = useSave(() => playFeedback('refused'));
  const [findHolder] = useLazyFindWorkerByTagQuery();
  const [linkTag] = useLinkTagMutation();
  const [worker, setWorker] = useState<WorkerDetails | null>(null);
  const [conflict, setConflict] = useState<TagConflict | null>(null);
  // `untaggedWorkers` reloads after a link, and lists that link's worker until it has.
  const [lastLinkedId, setLastLinkedId] = useState<string | null>(null);
  const isBusy = useRef(false);
  const waitingWorkers = untaggedWorkers.filter(({ id }) => id !== lastLinkedId);
  const nextWorker = worker && getNextWorker(waitingWorkers, worker);

  function selectWorker(selectedWorker: WorkerDetails | null): void {
    setLastLinkedId(null);
    setWorker(selectedWorker);
  }

  function showRefusal(content: Omit<ToastContent, 'tone'>): void {
    playFeedback('refused');
    showToast({ tone: 'danger', ...content });
  }

  async function runExclusively(operation: () => Promise<void>): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    await save(operation);
    isBusy.current = false;
  }

  async function saveLink(
    owner: WorkerDetails,
    tag: Tag,
    holder: WorkerDetails | null,
  ): Promise<void> {
    await linkTag({ ...tag, workerId: owner.id, expectedHolderId: holder?.id ?? null }).unwrap();
    playFeedback('saved');
    showToast({ tone: 'success', title: t(`${tag.kind}.linked`, { name: owner.fullName }) });
    setLastLinkedId(owner.id);
    setWorker(nextWorker);
  }

  async function checkAndLink(tag: Tag): Promise<void> {
    if (!worker) return showRefusal({ title: t('chooseWorkerFirst') });
    const refusal = getLinkRefusal(tag);
    if (refusal)
      return showRefusal({ title: t(`${refusal}.title`), message: t(`${refusal}.message`) });

    const holder = await findHolder(tag).unwrap();
    if (holder === null || holder.id === worker.id) return saveLink(worker, tag, holder);
    playFeedback('confirmation');
    setConflict({ tag, holder });
  }

  return {
    worker,
    conflict,
    selectWorker,
    skipWorker: nextWorker ? () => setWorker(nextWorker) : undefined,
    readTag(tag) {
      if (conflict) playFeedback('refused');
      else void runExclusively(() => checkAndLink(tag));
    },
    moveTag() {
      setConflict(null);
      if (worker && conflict)
        void runExclusively(() => saveLink(worker, conflict.tag, conflict.holder));
    },
    keepTag: () => setConflict(null),
  };
}
