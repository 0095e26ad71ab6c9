/** `createAsyncThunk` absorbs storage failures: a setting then lasts until the app closes. */
import { createAsyncThunk } from '@reduxjs/toolkit';

import { settingsChanged, type Settings } from './settings-slice';
import type { ThunkExtra } from './thunk';

const STORAGE_KEY = 'settings';

const createSettingsThunk = createAsyncThunk.withTypes<{
  state: { settings: Settings };
  extra: ThunkExtra;
}>();

export const loadSettings = createSettingsThunk('settings/load', async (_, { dispatch, extra }) => {
  let storedSettings: Partial<Settings> = {};
  try {
    storedSettings = JSON.parse((await extra.services.storage.getItem(STORAGE_KEY)) ?? '{}');
  } finally {
    dispatch(settingsChanged(storedSettings));
  }
});

export const updateSettings = createSettingsThunk(
  'settings/update',
  async (changes: Partial<Settings>, { dispatch, getState, extra }) => {
    dispatch(settingsChanged(changes));
    await extra.services.storage.setItem(STORAGE_KEY, JSON.stringify(getState().settings));
  },
);
