import { useTranslation } from 'react-i18next';

import type { Refusal } from '../../domain/capture/types';
import type { ClockEventKind } from '../../domain/crew-clock';
import type { Tag } from '../../domain/records';
import { useRecordClockActionMutation } from '../../store/api/crew-clock';
import { useLazyFindWorkerByTagQuery } from '../../store/api/workers';
import { useRefusalText } from '../capture/useRefusalText';
import { showToast, type ToastContent } from '../common/toast';
import { useFeedback } from '../common/useFeedback';
import { useSave } from '../common/useSave';

export interface ClockActions {
  isSaving: boolean;
  recordAction(kind: ClockEventKind, workerIds: string[]): Promise<void>;
  clockInByTag(tag: Tag): Promise<void>;
}

export function useClockActions(): ClockActions {
  const { t } = useTranslation(['crewClock', 'common']);
  const playFeedback = useFeedback();
  const save = useSave(() => playFeedback('refused'));
  const getRefusalText = useRefusalText();
  const [recordClockAction, { isLoading }] = useRecordClockActionMutation();
  const [findWorkerByTag] = useLazyFindWorkerByTagQuery();

  function announceResult(content: ToastContent): void {
    playFeedback(content.tone === 'success' ? 'saved' : 'refused');
    showToast(content);
  }

  async function recordAction(kind: ClockEventKind, workerIds: string[]): Promise<void> {
    await save(async () => {
      const count = await recordClockAction({ kind, workerIds }).unwrap();
      announceResult({
        tone: 'success',
        title: t(`events.${kind}`),
        message: t('common:workerCount', { count }),
      });
    });
  }

  async function clockInByTag(tag: Tag): Promise<void> {
    const worker = await findWorkerByTag(tag).unwrap();
    if (!worker?.active) {
      const refusal: Refusal = worker
        ? { reason: 'inactiveWorker', workerName: worker.fullName }
        : { reason: 'unknownTag', tag };
      return announceResult({ tone: 'danger', ...getRefusalText(refusal) });
    }
    const count = await recordClockAction({ kind: 'clockIn', workerIds: [worker.id] }).unwrap();
    announceResult(
      count > 0
        ? { tone: 'success', title: worker.fullName, message: t('events.clockIn') }
        : { tone: 'warning', title: worker.fullName, message: t('alreadyIn') },
    );
  }

  return {
    isSaving: isLoading,
    recordAction,
    clockInByTag: (tag) => save(() => clockInByTag(tag)),
  };
}
