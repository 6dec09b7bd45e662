import {createSlice} from '@reduxjs/toolkit';
import {normalizeMemberId} from './memberInput';
import {profileApi} from './profileApi';

export const MESSAGE_MAX_LENGTH = 80;
export const MAX_PRODUCT_COUNT = 3;

export const studioDraftSlice = createSlice({
  name: 'studioDraft',
  initialState: {
    type: 'invitation',
    // Both are stored as typed, and normalized where they are read.
    memberId: '',
    subdomain: '',
    foundMemberId: null,
    // The result is derived from the current profile, so it cannot go stale.
    isVerificationRequested: false,
    photoFileName: null,
    isProfilePhotoHidden: false,
    message: '',
    productIds: [],
    event: null,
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
    /** `payload` is an {@link import('../../services/api/types').Event}. */
    invitationStarted: (state, {payload}) => {
      state.type = 'invitation';
      state.event = payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      profileApi.endpoints.getProfile.matchFulfilled,
      (state, {payload: profile, meta}) => {
        const memberId = meta.arg.originalArgs;
        if (memberId === normalizeMemberId(state.memberId)) {
          state.foundMemberId = profile ? memberId : null;
        }
      },
    ),
  selectors: {
    selectDraft: state => state,
    /** The entered member ID once its profile has been found, or else null. */
    selectFoundMemberId: ({memberId, foundMemberId}) =>
      foundMemberId === normalizeMemberId(memberId) ? foundMemberId : null,
  },
});

export const {draftEdited, memberIdEdited, subdomainEdited, invitationStarted} =
  studioDraftSlice.actions;

export const {selectDraft, selectFoundMemberId} = studioDraftSlice.selectors;
