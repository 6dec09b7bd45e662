import {createSelector, createSlice} from '@reduxjs/toolkit';
import {resolveLanguage} from '../utils/resolveLanguage';
import {selectLanguageTags} from './deviceSlice';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    langOverride: null,
    theme: 'dark',
    fontSize: 'm',
    disclaimerSeen: false,
  },
  reducers: {
    languageSelected: (state, {payload}) => {
      state.langOverride = payload;
    },
    themeToggled: state => {
      state.theme = state.theme === 'dark' ? 'light' : 'dark';
    },
    fontSizeSelected: (state, {payload}) => {
      state.fontSize = payload;
    },
    disclaimerAccepted: state => {
      state.disclaimerSeen = true;
    },
  },
  selectors: {
    selectLangOverride: state => state.langOverride,
    selectThemeName: state => state.theme,
    selectFontSize: state => state.fontSize,
    selectIsDisclaimerSeen: state => state.disclaimerSeen,
  },
});

export const {
  languageSelected,
  themeToggled,
  fontSizeSelected,
  disclaimerAccepted,
} = settingsSlice.actions;

export const {
  selectLangOverride,
  selectThemeName,
  selectFontSize,
  selectIsDisclaimerSeen,
} = settingsSlice.selectors;

/** The one source of the app language: strings, queries and notifications follow it. */
export const selectLanguage = createSelector(
  [selectLangOverride, selectLanguageTags],
  resolveLanguage,
);
