import {selectLanguage} from './settingsSlice';

export const applyLanguage =
  () =>
  (dispatch, getState, {i18n}) =>
    i18n.changeLanguage(selectLanguage(getState()));

export const languageListener = {
  predicate: (action, state, previousState) =>
    selectLanguage(state) !== selectLanguage(previousState),
  effect: (action, {dispatch}) => dispatch(applyLanguage()),
};
