import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import { captureEvents } from '../../domain/capture/reducer';
import { joinNames, listUnrecordedWorkers } from '../../domain/capture/rules';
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

/** Returns the names of the identified workers who have no entry yet, or an empty string. */
export function useUnrecordedNames(): string {
  return useAppSelector((state) => joinNames(listUnrecordedWorkers(state.capture)));
}
