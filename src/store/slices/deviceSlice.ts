import { createSlice } from '@reduxjs/toolkit';
import { connectionChanged, dateChanged } from '../events';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { today: '', isOnline: true },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(dateChanged, (state, action) => {
        state.today = action.payload;
      })
      .addCase(connectionChanged, (state, action) => {
        state.isOnline = action.payload;
      }),
});
