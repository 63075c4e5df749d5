import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NoticeCategory } from '@/types/api';
import { type Settings, storedSettingsSchema } from '@/validations/settings.schemas';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: storedSettingsSchema.parse({}),
  reducers: {
    updateSettings(state, action: PayloadAction<Partial<Omit<Settings, 'categories'>>>) {
      Object.assign(state, action.payload);
    },
    setCategoryEnabled(
      state,
      action: PayloadAction<{ category: NoticeCategory; isEnabled: boolean }>,
    ) {
      state.categories[action.payload.category] = action.payload.isEnabled;
    },
  },
});

export const { updateSettings, setCategoryEnabled } = settingsSlice.actions;
