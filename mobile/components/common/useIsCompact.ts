import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

const REGULAR_LAYOUT_MINIMUM_HEIGHT = 740;

/** Whether the screen is short, and so needs smaller figures and gaps to fit without scrolling. */
export function useIsCompact(): boolean {
  const { height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  return height - top - bottom < REGULAR_LAYOUT_MINIMUM_HEIGHT;
}
