import { createAudioPlayer } from 'expo-audio';
import { impactAsync, notificationAsync } from 'expo-haptics';

import { createFeedback } from './feedback';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

test('a sound plays again although its player stays at the end', async () => {
  let playCount = 0;
  createAudioPlayer.mockImplementation(() => {
    let isAtEnd = false;
    return {
      seekTo: async () => (isAtEnd = false),
      play() {
        if (!isAtEnd) playCount += 1;
        isAtEnd = true;
      },
    };
  });
  const feedback = createFeedback();
  await feedback.playSound('saved');
  await feedback.playSound('saved');
  expect(playCount).toBe(2);
});

test('each kind has its own vibration', () => {
  ['identified', 'saved', 'confirmation', 'refused'].forEach(createFeedback().vibrate);
  const styles = [...impactAsync.mock.calls, ...notificationAsync.mock.calls].flat();
  expect(new Set(styles).size).toBe(4);
});
