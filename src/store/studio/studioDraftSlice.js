import {createSlice} from '@reduxjs/toolkit';

export const studioDraftSlice = createSlice({
  name: 'studioDraft',
  initialState: {},
  reducers: {},
});
