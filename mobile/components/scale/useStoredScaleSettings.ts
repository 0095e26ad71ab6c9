import { useEffect } from 'react';

import { loadScaleSettings, saveScaleSettings } from '../../services/scale/scale-storage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { scaleSettingsRestored } from '../../store/scale-slice';
import { useServices } from '../common/useServices';

/** Restores the paired scale and its tare, and stores each change. */
export function useStoredScaleSettings(): void {
  const { storage } = useServices();
  const dispatch = useAppDispatch();
  const isRestored = useAppSelector((state) => state.scale.isRestored);
  const device = useAppSelector((state) => state.scale.device);
  const tare = useAppSelector((state) => state.scale.tare);

  useEffect(() => {
    void loadScaleSettings(storage).then((settings) => dispatch(scaleSettingsRestored(settings)));
  }, [dispatch, storage]);

  useEffect(() => {
    if (isRestored) void saveScaleSettings(storage, { device, tare });
  }, [device, isRestored, storage, tare]);
}
