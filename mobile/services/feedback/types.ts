export type FeedbackKind = 'identified' | 'saved' | 'confirmation' | 'refused';

/** Each kind has its own sound and its own vibration. */
export interface Feedback {
  playSound(kind: FeedbackKind): void;
  vibrate(kind: FeedbackKind): void;
}
