import { useTranslation } from 'react-i18next';

import type { ClockEventKind } from '../../domain/crew-clock';
import type { Tag } from '../../domain/records';
import { useRecordClockActionMutation } from '../../store/api/crew-clock';
import { useLazyFindWorkerByTagQuery } from '../../store/api/workers';
import { showToast, type ToastContent } from '../common/toast';
import { useFeedback } from '../common/useFeedback';
import { useSave } from '../common/useSave';

export interface ClockActions {
  isSaving: boolean;
  record(kind: ClockEventKind, workerIds: string[]): Promise<void>;
  clockInByTag(tag: Tag): Promise<void>;
}

export function useClockActions(): ClockActions {
  const { t } = useTranslation(['crewClock', 'capture']);
  const save = useSave();
  const giveFeedback = useFeedback();
  const [recordClockAction, { isLoading }] = useRecordClockActionMutation();
  const [findWorkerByTag] = useLazyFindWorkerByTagQuery();

  function announce(content: ToastContent): void {
    giveFeedback(content.tone === 'success' ? 'saved' : 'refused');
    showToast(content);
  }

  async function record(kind: ClockEventKind, workerIds: string[]): Promise<void> {
    await save(async () => {
      const count = await recordClockAction({ kind, workerIds }).unwrap();
      announce({ tone: 'success', title: t(`events.${kind}`), message: t('workers', { count }) });
    });
  }

  async function clockInByTag(tag: Tag): Promise<void> {
    const worker = await findWorkerByTag(tag).unwrap();
    if (!worker?.active) {
      const reason = worker ? 'inactiveWorker' : 'unknownTag';
      const title = t(`capture:refusal.${reason}.title`, { workerName: worker?.fullName });
      return announce({ tone: 'danger', title, message: t(`capture:refusal.${reason}.message`) });
    }
    const count = await recordClockAction({ kind: 'clockIn', workerIds: [worker.id] }).unwrap();
    announce(
      count > 0
        ? { tone: 'success', title: worker.fullName, message: t('events.clockIn') }
        : { tone: 'warning', title: worker.fullName, message: t('alreadyIn') },
    );
  }

  return { isSaving: isLoading, record, clockInByTag: (tag) => save(() => clockInByTag(tag)) };
}
