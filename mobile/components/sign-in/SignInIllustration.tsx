import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FarmIllustration } from '../common/FarmIllustration';
import { useHeight } from '../common/useHeight';

const MINIMUM_HEIGHT = 72;

/** Takes the height that the form and the keyboard leave free, and is blank when that is little. */
export function SignInIllustration(): ReactNode {
  const [height, onLayout] = useHeight();
  return (
    <View className="max-h-52 grow" onLayout={onLayout}>
      <View className="absolute inset-0">
        {(height ?? 0) >= MINIMUM_HEIGHT && <FarmIllustration />}
      </View>
    </View>
  );
}
