import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

const REGULAR_LAYOUT_MINIMUM_HEIGHT = 740;

/** Capture never scrolls, so a short screen gets smaller figures and gaps. */
export function useIsCompact(): boolean {
  const { height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  return height - top - bottom < REGULAR_LAYOUT_MINIMUM_HEIGHT;
}
