import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@yieldband/shared/formatting';

import type { SessionChoices } from '../domain/records';

export interface Settings {
  /** Null follows the phone's language. */
  language: Language | null;
  isSoundEnabled: boolean;
  /** What Session Setup starts from. */
  lastChoices: SessionChoices | null;
}

const initialState: Settings & { isLoaded: boolean } = {
  language: null,
  isSoundEnabled: true,
  lastChoices: null,
  isLoaded: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
      isLoaded: true,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
