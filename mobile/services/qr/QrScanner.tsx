import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { QrScannerProps } from './types';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export function QrScanner({ isTorchOn, onDetect }: QrScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onDetect(data)}
    />
  );
}
