import type { FeedbackKind } from '../../services/feedback/types';
import { useAppSelector } from '../../store/hooks';
import { useServices } from './useServices';

/** Returns a function that vibrates, and plays a sound unless sounds are off in Settings. */
export function useFeedback(): (kind: FeedbackKind) => void {
  const { feedback } = useServices();
  const isSoundEnabled = useAppSelector((state) => state.settings.isSoundEnabled);
  return (kind) => {
    feedback.vibrate(kind);
    if (isSoundEnabled) feedback.playSound(kind);
  };
}
