import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout, and FlashList renders only the rows that fit its measured size.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

// The app uses only this hook of a library that is slow to load. It also turns transitions off.
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => true }));

// React's development build captures a stack for every element, 100 frames deep under Jest.
Error.stackTraceLimit = 10;

// The timeout is in fake time, so a long one costs nothing when the element appears.
configure({ asyncUtilTimeout: 3000 });

// The stack navigator and react-native-modal use InteractionManager, and each file would warn of it.
const warn = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated'))
    warn(message, ...details);
};
