import type { ComponentType } from 'react';

export interface QrScannerProps {
  isTorchOn: boolean;
  /** Called for every camera frame that holds a code, so one card produces many calls. */
  onDetect: (value: string) => void;
}

/** A camera preview that fills its parent and runs while it is mounted. */
export type QrScannerComponent = ComponentType<QrScannerProps>;
