import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  INITIAL_LOAD,
  recordLoad,
  trackLoad,
  type Load,
  type SavedWeight,
} from '../domain/scale/load';
import type { Mass } from '../domain/scale/mass';
import type {
  ProtocolId,
  ScaleDevice,
  ScaleReading,
  ScaleSettings,
  ScaleTarget,
} from '../domain/scale/types';
import { evaluateWeighing, type WeighingOptions } from '../domain/scale/weighing';
import type { BluetoothState } from '../services/bluetooth/types';
import type { PermissionStatus } from '../services/permissions/types';
import type { ScaleConnectionState } from '../services/scale/scale-controller';

export type ScaleStatus = 'unavailable' | 'unpaired' | 'connecting' | 'connected';

export interface ScaleState extends Pick<ScaleSettings, 'device' | 'tare'> {
  isRestored: boolean;
  permission: PermissionStatus | null;
  /** Null until `permission` is granted and the adapter reports. */
  bluetoothState: BluetoothState | null;
  /** The scale being paired. It replaces `device` when the supervisor confirms its live value. */
  candidate: ScaleTarget | null;
  connection: ScaleConnectionState;
  reading: ScaleReading;
  load: Load;
}

const initialState: ScaleState = {
  device: null,
  tare: null,
  isRestored: false,
  permission: null,
  bluetoothState: null,
  candidate: null,
  connection: 'connecting',
  reading: { status: 'stale' },
  load: INITIAL_LOAD,
};

function getScaleStatus(state: ScaleState): ScaleStatus {
  const { permission, bluetoothState, device, candidate, connection } = state;
  if (permission === 'denied' || (bluetoothState ?? 'on') !== 'on') return 'unavailable';
  if (device === null || candidate !== null) return 'unpaired';
  if (permission === 'requestable') return 'unavailable';
  return connection === 'connected' ? 'connected' : 'connecting';
}

function restoreLoad(state: ScaleState, grossWeight: Mass): void {
  state.load = recordLoad(state, { grossWeight, loadId: null });
}

export const scaleSlice = createSlice({
  name: 'scale',
  initialState,
  reducers: {
    scaleSettingsRestored(state, { payload }: PayloadAction<ScaleSettings>) {
      const { device, tare, recordedWeight } = payload;
      Object.assign(state, { device, tare, isRestored: true });
      if (recordedWeight) restoreLoad(state, recordedWeight);
    },
    recordedLoadRestored(state, { payload }: PayloadAction<Mass>) {
      restoreLoad(state, payload);
    },
    bluetoothPermissionChanged(state, { payload }: PayloadAction<PermissionStatus>) {
      state.permission = payload;
      if (payload !== 'granted') state.bluetoothState = null;
    },
    bluetoothStateChanged(state, { payload }: PayloadAction<BluetoothState>) {
      state.bluetoothState = payload;
    },
    scaleCandidateChanged(state, { payload }: PayloadAction<ScaleTarget | null>) {
      state.candidate = payload;
    },
    scaleProtocolDetected({ candidate }, { payload }: PayloadAction<ProtocolId>) {
      if (candidate) candidate.protocol ??= payload;
    },
    scalePaired(state, { payload }: PayloadAction<ScaleDevice>) {
      if (payload.id !== state.device?.id) state.tare = null;
      state.device = payload;
      state.candidate = null;
    },
    scaleForgotten(state) {
      state.device = null;
      state.candidate = null;
      state.tare = null;
    },
    scaleConnectionChanged(
      state,
      { payload }: PayloadAction<{ connection: ScaleConnectionState; changedAt: string }>,
    ) {
      state.connection = payload.connection;
      if (payload.connection === 'connected' && state.device && !state.candidate) {
        state.device.lastConnected = payload.changedAt;
      }
    },
    scaleReadingChanged(state, { payload }: PayloadAction<ScaleReading>) {
      state.reading = payload;
      state.load = trackLoad(state.load, payload, state.tare);
    },
    tareChanged(state, { payload }: PayloadAction<Mass | null>) {
      state.tare = payload;
    },
    scaleLoadRecorded(state, { payload }: PayloadAction<SavedWeight>) {
      state.load = recordLoad(state, payload);
    },
    /** Lets a load that is still on the scale be recorded again, after its entry is undone. */
    scaleLoadReleased(state, { payload }: PayloadAction<number>) {
      if (state.load.id !== payload) return;
      state.load = trackLoad({ ...state.load, isRecorded: false }, state.reading, state.tare);
    },
  },
  selectors: {
    selectScale: (state) => state,
    selectScaleTarget: (state): ScaleTarget | null => state.candidate ?? state.device,
    selectScaleStatus: getScaleStatus,
    selectWeighing: createSelector(
      [
        (state: ScaleState) => state,
        (_: ScaleState, options: WeighingOptions) => options.massUnit,
        (_: ScaleState, options: WeighingOptions) => options.decimals,
        (_: ScaleState, options: WeighingOptions) => options.containerTare,
      ],
      (state, massUnit, decimals, containerTare) => {
        const deviceId = getScaleStatus(state) === 'connected' ? (state.device?.id ?? null) : null;
        return evaluateWeighing({ ...state, deviceId }, { massUnit, decimals, containerTare });
      },
    ),
  },
});

export const {
  bluetoothPermissionChanged,
  bluetoothStateChanged,
  recordedLoadRestored,
  scaleCandidateChanged,
  scaleConnectionChanged,
  scaleForgotten,
  scaleLoadRecorded,
  scaleLoadReleased,
  scalePaired,
  scaleProtocolDetected,
  scaleReadingChanged,
  scaleSettingsRestored,
  tareChanged,
} = scaleSlice.actions;

export const { selectScale, selectScaleStatus, selectScaleTarget, selectWeighing } =
  scaleSlice.selectors;
