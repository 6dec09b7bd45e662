import {loadCachedList} from './api/listCacheSlice';
import {appLaunched} from './lifecycle';
import {selectLanguage} from './settingsSlice';

/** Resolves once News can show its cached list. It never waits for the network. */
export const launchApp = () => async (dispatch, getState) => {
  await dispatch(
    loadCachedList({resource: 'newsletters', lang: selectLanguage(getState())}),
  );
  dispatch(appLaunched());
};
