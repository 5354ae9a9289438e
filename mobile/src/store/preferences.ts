import type { Profile } from '@gold-shop/core/accounts/schemas';
import type { Language } from '@gold-shop/core/common/language';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Tool } from '../routes';

export interface Preferences {
  theme: Profile['theme'];
  /** Null follows the phone. */
  language: Language | null;
  mySizeMm: number | null;
  /** The least inner diameter that passes over the hand, if the size guide measured it. */
  myLeastMm: number | null;
  /** The one last open in the Tools tab. */
  tool: Tool;
}

const initialState: Preferences = {
  theme: 'system',
  language: null,
  mySizeMm: null,
  myLeastMm: null,
  tool: 'converter',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
