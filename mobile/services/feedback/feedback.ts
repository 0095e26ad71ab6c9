import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';

import type { Feedback, FeedbackKind } from './types';

const VIBRATIONS: Record<FeedbackKind, () => Promise<void>> = {
  identified: () => impactAsync(ImpactFeedbackStyle.Heavy),
  saved: () => notificationAsync(NotificationFeedbackType.Success),
  confirmation: () => notificationAsync(NotificationFeedbackType.Warning),
  refused: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createFeedback(): Feedback {
  // The app has its own sound setting, so the ringer switch does not mute it.
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  const players: Record<FeedbackKind, AudioPlayer> = {
    identified: createAudioPlayer(require('../../assets/sounds/identified.wav')),
    saved: createAudioPlayer(require('../../assets/sounds/saved.wav')),
    confirmation: createAudioPlayer(require('../../assets/sounds/confirmation.wav')),
    refused: createAudioPlayer(require('../../assets/sounds/refused.wav')),
  };

  return {
    playSound(kind) {
      // A player stays at the end of its sound after playing it.
      void players[kind].seekTo(0).then(() => players[kind].play());
    },
    vibrate: (kind) => void VIBRATIONS[kind](),
  };
}
