import { useEffect, useState } from 'react';

import type { Advertisement, ScanFailure } from '../../services/bluetooth/types';
import { useServices } from '../common/useServices';

const SCAN_DURATION_MILLISECONDS = 30_000;
const SIGNAL_THRESHOLDS_DBM = [-Infinity, -85, -72, -60];

export interface NearbyScale {
  id: string;
  name: string;
  /** From 1 to 4. */
  signalLevel: number;
}

interface ScaleScan {
  status: 'searching' | 'finished' | ScanFailure;
  scales: NearbyScale[];
  restartScan(): void;
}

/** Keeps the order of discovery, so that a row does not move under the thumb. */
function mergeAdvertisement(
  scales: NearbyScale[],
  { id, name, rssi }: Advertisement,
): NearbyScale[] {
  const signalLevel = SIGNAL_THRESHOLDS_DBM.filter((threshold) => rssi >= threshold).length;
  const known = scales.find((scale) => scale.id === id);
  if (!known) return [...scales, { id, name, signalLevel }];
  if (known.signalLevel === signalLevel) return scales;
  return scales.map((scale) => (scale === known ? { ...scale, signalLevel } : scale));
}

export function useScaleScan(): ScaleScan {
  const { bluetooth } = useServices();
  const [status, setStatus] = useState<ScaleScan['status']>('searching');
  const [scales, setScales] = useState<NearbyScale[]>([]);

  useEffect(() => {
    if (status !== 'searching') return;
    const stopScan = bluetooth.scan(
      (advertisement) => setScales((current) => mergeAdvertisement(current, advertisement)),
      setStatus,
    );
    const timer = setTimeout(() => setStatus('finished'), SCAN_DURATION_MILLISECONDS);
    return () => {
      clearTimeout(timer);
      stopScan();
    };
  }, [bluetooth, status]);

  function restartScan(): void {
    setScales([]);
    setStatus('searching');
  }

  return { status, scales, restartScan };
}
