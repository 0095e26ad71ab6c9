import type { Feedback, FeedbackKind } from '@yieldband/mobile/services/feedback/types';

export interface FakeFeedback extends Feedback {
  sounds: FeedbackKind[];
  vibrations: FeedbackKind[];
}

export function createFakeFeedback(): FakeFeedback {
  const sounds: FeedbackKind[] = [];
  const vibrations: FeedbackKind[] = [];
  return {
    sounds,
    vibrations,
    playSound: (kind) => sounds.push(kind),
    vibrate: (kind) => vibrations.push(kind),
  };
}
