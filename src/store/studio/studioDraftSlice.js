import {createSlice} from '@reduxjs/toolkit';
import {normalizeMemberId} from './memberInput';
import {profileApi} from './profileApi';

export const MAX_PRODUCT_COUNT = 3;

const IDENTITY_FIELDS = ['memberId', 'subdomain', 'isVerificationRequested'];
const DESIGN_FIELDS = [
  'type',
  'photoFileName',
  'isProfilePhotoHidden',
  'photoCrop',
  'productIds',
  'lang',
  'style',
  'format',
];
const OWN_FIELDS_BY_TYPE = {
  invitation: ['event', 'isEventWithdrawn'],
  product: [],
  business: ['phone', 'email'],
};

const resetIdentityChecks = draft => {
  draft.isVerificationRequested = false;
  draft.isIdentityCollapsed = false;
};

export const studioDraftSlice = createSlice({
  name: 'studioDraft',
  initialState: {
    type: 'invitation',
    // These four are stored as typed, and normalized where they are read.
    memberId: '',
    subdomain: '',
    phone: '',
    email: '',
    foundMemberId: null,
    // The result is derived from the current profile, so it cannot go stale.
    isVerificationRequested: false,
    isIdentityCollapsed: false,
    photoFileName: null,
    isProfilePhotoHidden: false,
    photoCrop: null,
    messages: {invitation: '', product: '', business: ''},
    productIds: [],
    // The server's last response about the event, for use offline.
    event: null,
    isEventWithdrawn: false,
    // Null follows the app's language.
    lang: null,
    style: 'light',
    format: 'square',
  },
  reducers: {
    /** `payload` holds the changed fields. */
    draftEdited: (state, {payload}) => ({...state, ...payload}),
    memberIdEdited: (state, {payload}) => {
      state.memberId = payload;
      resetIdentityChecks(state);
    },
    subdomainEdited: (state, {payload}) => {
      state.subdomain = payload;
      resetIdentityChecks(state);
    },
    messageEdited: (state, {payload}) => {
      state.messages[state.type] = payload;
    },
    /** `payload` is an {@link import('../../services/api/types').Event}, or null for a general invitation. */
    invitationStarted: (state, {payload}) => {
      state.type = 'invitation';
      state.event = payload;
      state.isEventWithdrawn = false;
    },
    /** `payload` is the draft's event as the server has it, or null for a withdrawn one. */
    eventRefreshed: (state, {payload}) => {
      state.event = payload ?? state.event;
      state.isEventWithdrawn = !payload;
    },
    /** Takes what a kept card shows from its draft. The other card types keep their own fields. */
    draftCopied: (state, {payload: draft}) => {
      const isSameMember =
        normalizeMemberId(draft.memberId) === normalizeMemberId(state.memberId);
      const fields = [
        ...(isSameMember ? [] : IDENTITY_FIELDS),
        ...DESIGN_FIELDS,
        ...OWN_FIELDS_BY_TYPE[draft.type],
      ];
      for (const field of fields) {
        state[field] = draft[field];
      }
      state.messages[draft.type] = draft.messages[draft.type];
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

export const {
  draftEdited,
  memberIdEdited,
  subdomainEdited,
  messageEdited,
  invitationStarted,
  eventRefreshed,
  draftCopied,
} = studioDraftSlice.actions;

export const {selectDraft, selectFoundMemberId} = studioDraftSlice.selectors;
