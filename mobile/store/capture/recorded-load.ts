/**
 * Keeps a load from being saved twice, across a restart too. Its weight commits with its entries,
 * and is deleted after the scale has shown the load leaving.
 */
import { isAnyOf } from '@reduxjs/toolkit';

import { getWeighingOptions } from '../../domain/capture/settings';
import type { Delivery } from '../../domain/capture/types';
import type { SavedWeight } from '../../domain/scale/load';
import { getGrossWeight } from '../../domain/scale/weighing';
import { deleteRecordedWeight, findRecordedWeight } from '../../services/database/recorded-load';
import { recordedLoadRestored, scaleLoadRecorded } from '../scale-slice';
import type { CaptureRootState } from './selectors';
import type { StartListening } from './types';

const isStoredLoadAction = isAnyOf(scaleLoadRecorded, recordedLoadRestored);

/** Returns null for a delivery that cannot have been on the paired scale. */
export function getSavedWeight(
  { measurement, typedQuantity }: Delivery,
  { capture, scale }: CaptureRootState,
): SavedWeight | null {
  const options = capture.session && getWeighingOptions(capture.session, capture.settings);
  if (!options || !scale.device) return null;
  if (!measurement) {
    return { grossWeight: getGrossWeight(typedQuantity, scale.tare, options), loadId: null };
  }
  const grossWeight = { value: measurement.grossWeight, unit: options.massUnit };
  return { grossWeight, loadId: measurement.loadId };
}

export function listenForRecordedLoad(startListening: StartListening): void {
  startListening({
    predicate: (_, { auth }, previous) => auth.companyId !== previous.auth.companyId,
    effect: async (_, { dispatch, getState, extra }) => {
      const { companyId } = getState().auth;
      if (companyId === null) return;
      // Screens report an unreadable database through their own queries.
      const weight = await extra
        .getDatabase(companyId)
        .read(findRecordedWeight)
        .catch(() => null);
      if (weight) dispatch(recordedLoadRestored(weight));
    },
  });
  startListening({
    // A stored load can have left already, and then the state never shows it as recorded.
    predicate: (action, { scale }, previous) =>
      !scale.load.isRecorded && (previous.scale.load.isRecorded || isStoredLoadAction(action)),
    effect: async (_, { getState, extra }) => {
      const { companyId } = getState().auth;
      if (companyId === null) return;
      // A row that remains only makes the supervisor lift the first load after a restart.
      await extra
        .getDatabase(companyId)
        .write(deleteRecordedWeight)
        .catch(() => undefined);
    },
  });
}
