import LottieView from 'lottie-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import emptyCrate from '../../assets/animations/empty-crate.json';
import success from '../../assets/animations/success.json';

const ANIMATIONS = {
  emptyCrate: { source: emptyCrate, loop: true },
  success: { source: success, loop: false },
};

interface AnimationProps {
  name: keyof typeof ANIMATIONS;
  size?: number;
}

/** With reduced motion, shows the first frame. */
export function Animation({ name, size = 160 }: AnimationProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const dimensions = { width: size, height: size };
  return (
    <View aria-hidden style={dimensions}>
      <LottieView {...ANIMATIONS[name]} autoPlay={!isMotionReduced} style={dimensions} />
    </View>
  );
}
