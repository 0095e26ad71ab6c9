import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompact } from '../common/useIsCompact';

/** Fills the remaining height and spaces `children` to suit the screen's size. */
export function Column({ children }: { children: ReactNode }): ReactNode {
  const isCompact = useIsCompact();
  return <View className={clsx('flex-1', isCompact ? 'gap-1.5' : 'gap-3')}>{children}</View>;
}
