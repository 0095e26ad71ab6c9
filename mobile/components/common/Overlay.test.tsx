import { act, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { Overlay } from './Overlay';

jest.mock('react-native-modal', () => 'Modal');
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => false }));
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ top: 0 }) }));

test('iOS presents an overlay after the frame that mounts it', () => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'ios');
  render(
    <Overlay isVisible placement="center" onDismiss={jest.fn()}>
      <Text>Question</Text>
    </Overlay>,
  );
  expect(screen.queryByText('Question')).toBeNull();

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByText('Question')).toBeOnTheScreen();
});
