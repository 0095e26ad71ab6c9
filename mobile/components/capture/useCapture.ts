import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import { captureEvents } from '../../domain/capture/reducer';
import type { CaptureState } from '../../domain/capture/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function useCaptureState<Key extends keyof CaptureState>(key: Key): CaptureState[Key] {
  return useAppSelector((state) => state.capture[key]);
}

/** Returns the capture reducer's events as functions that dispatch them. */
export function useCaptureEvents(): typeof captureEvents {
  const dispatch = useAppDispatch();
  return useMemo(() => bindActionCreators(captureEvents, dispatch), [dispatch]);
}
