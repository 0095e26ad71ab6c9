import { colors } from '@yieldband/shared/tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const ENTRANCE_DURATION_MILLISECONDS = 160;
// UIKit ignores a modal that is presented in the frame in which another one is dismissed.
const IOS_PRESENTATION_DELAY_MILLISECONDS = 50;

const PLACEMENTS = {
  center: { justifyContent: 'center', animation: 'fadeIn' },
  bottom: { justifyContent: 'flex-end', animation: 'slideInUp' },
} as const;

interface OverlayProps {
  placement: keyof typeof PLACEMENTS;
  /** Called for Android's back button and for a press on the backdrop. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * The only importer of react-native-modal. It unmounts without an exit animation, because iOS
 * cannot present a second modal while the first is still animating out.
 */
export function Overlay({ isVisible, ...props }: OverlayProps & { isVisible: boolean }): ReactNode {
  return isVisible && <VisibleOverlay {...props} />;
}

function VisibleOverlay({ placement, onDismiss, children }: OverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { justifyContent, animation } = PLACEMENTS[placement];
  const [canPresent, setCanPresent] = useState(Platform.OS !== 'ios');

  useEffect(() => {
    const timer = setTimeout(() => setCanPresent(true), IOS_PRESENTATION_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);

  if (!canPresent) return null;
  return (
    <Modal
      isVisible
      animationIn={isMotionReduced ? 'fadeIn' : animation}
      animationInTiming={ENTRANCE_DURATION_MILLISECONDS}
      backdropTransitionInTiming={ENTRANCE_DURATION_MILLISECONDS}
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
