import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FarmIllustration } from '../common/FarmIllustration';

const MINIMUM_HEIGHT = 72;

/** Takes the height that the form and the keyboard leave free, and is blank when that is little. */
export function SignInIllustration(): ReactNode {
  const [height, setHeight] = useState(0);
  return (
    <View
      className="max-h-52 grow"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <View className="absolute inset-0">{height >= MINIMUM_HEIGHT && <FarmIllustration />}</View>
    </View>
  );
}
