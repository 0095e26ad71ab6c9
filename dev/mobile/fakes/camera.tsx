import type { QrScannerComponent, QrScannerProps } from '@yieldband/mobile/services/qr/types';
import { colors, illustrationColors } from '@yieldband/shared/tokens';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createEmitter } from './emitter';

const FRAMES_PER_CARD = 3;

export interface FakeCamera {
  QrScanner: QrScannerComponent;
  /** While true, the scanner throws when it renders. */
  setCrashing(isCrashing: boolean): void;
  /** Reports the card in several consecutive frames, as a camera does. */
  showCard(value: string): void;
}

export function createFakeCamera(): FakeCamera {
  const detections = createEmitter<string>();
  let isCrashing = false;

  function QrScanner({ isTorchOn, onDetect }: QrScannerProps): ReactElement {
    useEffect(() => detections.subscribe(onDetect), [onDetect]);
    if (isCrashing) throw new Error('The fake camera is set to crash');
    const backgroundColor = isTorchOn ? illustrationColors.indigoLight : colors.surfaceInverse;
    return <View testID="camera-preview" style={[StyleSheet.absoluteFill, { backgroundColor }]} />;
  }

  return {
    QrScanner,
    setCrashing(value) {
      isCrashing = value;
    },
    showCard(value) {
      for (let index = 0; index < FRAMES_PER_CARD; index++) detections.emit(value);
    },
  };
}
