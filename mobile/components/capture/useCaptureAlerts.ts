import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { isManual } from '../../domain/capture/rules';
import type { CaptureState } from '../../domain/capture/types';
import { useAppStore } from '../../store/hooks';
import { showToast } from '../common/toast';
import { useFeedback } from '../common/useFeedback';
import { useSaveErrorText } from '../common/useSave';
import { useRefusalText } from './useRefusalText';

/** Plays each cue and shows the toasts. It watches the store, as one render can span several cues. */
export function useCaptureAlerts(): void {
  const { t } = useTranslation('capture');
  const store = useAppStore();
  const playFeedback = useFeedback();
  const getRefusalText = useRefusalText();
  const getSaveErrorText = useSaveErrorText();

  const announceChange = useEffectEvent((state: CaptureState, previous: CaptureState) => {
    const { cue, lastSaved, refusal, saveError, delivery } = state;
    if (cue && cue !== previous.cue) playFeedback(cue.kind);

    if (lastSaved && lastSaved !== previous.lastSaved) {
      showToast({ tone: 'success', title: t('saved.toast') });
    }
    // The keypad, the scale and the team leave no room for the refusal's card.
    if (refusal && refusal !== previous.refusal && isManual(delivery)) {
      showToast({ tone: 'danger', ...getRefusalText(refusal) });
    }
    if (saveError && saveError !== previous.saveError) {
      showToast({ tone: 'danger', ...getSaveErrorText(saveError) });
    }
  });

  useEffect(() => {
    let previous = store.getState().capture;
    return store.subscribe(() => {
      const { capture } = store.getState();
      announceChange(capture, previous);
      previous = capture;
    });
  }, [store]);
}
