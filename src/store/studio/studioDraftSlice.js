import {createSlice} from '@reduxjs/toolkit';

export const MESSAGE_MAX_LENGTH = 80;
export const MAX_PRODUCT_COUNT = 3;

export const studioDraftSlice = createSlice({
  name: 'studioDraft',
  initialState: {
    type: 'invitation',
    // Both are stored as typed, and normalized where they are read.
    memberId: '',
    subdomain: '',
    // The result is derived from the current profile, so it cannot go stale.
    isVerificationRequested: false,
    photoFileName: null,
    isProfilePhotoHidden: false,
    message: '',
    productIds: [],
    style: 'light',
    format: 'square',
  },
  reducers: {
    /** `payload` holds the changed fields. */
    draftEdited: (state, {payload}) => ({...state, ...payload}),
    memberIdEdited: (state, {payload}) => {
      state.memberId = payload;
      state.isVerificationRequested = false;
    },
    subdomainEdited: (state, {payload}) => {
      state.subdomain = payload;
      state.isVerificationRequested = false;
    },
  },
  selectors: {selectDraft: state => state},
});

export const {draftEdited, memberIdEdited, subdomainEdited} =
  studioDraftSlice.actions;

export const {selectDraft} = studioDraftSlice.selectors;
