import type {
  ListenerEffectAPI,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { ThunkExtra } from '../thunk';
import type { CaptureRootState } from './selectors';

export type CaptureDispatch = ThunkDispatch<CaptureRootState, ThunkExtra, UnknownAction>;
export type EffectApi = ListenerEffectAPI<CaptureRootState, CaptureDispatch, ThunkExtra>;
export type StartListening = TypedStartListening<CaptureRootState, CaptureDispatch, ThunkExtra>;
