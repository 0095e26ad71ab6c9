import { colors } from '@yieldband/shared/tokens';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const ENTRANCE_DURATION_MS = 160;

const PLACEMENTS = {
  center: { justifyContent: 'center', animation: 'fadeIn' },
  bottom: { justifyContent: 'flex-end', animation: 'slideInUp' },
} as const;

interface OverlayProps {
  isVisible: boolean;
  placement: keyof typeof PLACEMENTS;
  /** Called for Android's back button and for a press on the backdrop. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * The only importer of react-native-modal. It unmounts without an exit animation, because iOS
 * cannot present a second modal while the first is still animating out.
 */
export function Overlay({ isVisible, placement, onDismiss, children }: OverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { justifyContent, animation } = PLACEMENTS[placement];
  if (!isVisible) return null;
  return (
    <Modal
      isVisible
      animationIn={isMotionReduced ? 'fadeIn' : animation}
      animationInTiming={ENTRANCE_DURATION_MS}
      backdropTransitionInTiming={ENTRANCE_DURATION_MS}
      backdropColor={colors.surfaceInverse}
      backdropOpacity={0.6}
      onBackButtonPress={onDismiss}
      onBackdropPress={onDismiss}
      statusBarTranslucent
      style={{ margin: 0 }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent, paddingTop: insets.top + 12 }}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
