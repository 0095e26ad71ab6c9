import { useEffect, useState } from 'react';

import { identifyTag } from '../../store/capture/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useWristbandReader, type WristbandReader } from '../tags/useWristbandReader';

const CAMERA_IDLE_TIMEOUT_MILLISECONDS = 120_000;

type CameraStatus = 'closed' | 'open' | 'paused';

/** The three ways to identify a worker, shared by every panel that asks for one. */
export interface Identification {
  wristband: WristbandReader;
  cameraStatus: CameraStatus;
  setCameraStatus(status: CameraStatus): void;
  identifyCard(value: string): void;
  isSearchOpen: boolean;
  setIsSearchOpen(isOpen: boolean): void;
}

export function useIdentification(): Identification {
  const dispatch = useAppDispatch();
  const wristband = useWristbandReader((value) => dispatch(identifyTag({ kind: 'nfc', value })));
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('closed');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const cue = useAppSelector((state) => cameraStatus === 'open' && state.capture.cue);

  // Every identification and every save produces a cue, which restarts the timer.
  useEffect(() => {
    if (cameraStatus !== 'open') return;
    const timer = setTimeout(() => setCameraStatus('paused'), CAMERA_IDLE_TIMEOUT_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [cameraStatus, cue]);

  return {
    wristband,
    cameraStatus,
    setCameraStatus,
    identifyCard: (value) => dispatch(identifyTag({ kind: 'qr', value })),
    isSearchOpen,
    setIsSearchOpen,
  };
}
