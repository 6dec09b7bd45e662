import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import {showErrorToast} from '../feedback/toast';
import {contentApi} from './api/contentApi';
import {listCacheListeners} from './api/listCacheListeners';
import {listCacheSlice} from './api/listCacheSlice';
import {reconnectListener} from './api/reconnectListener';
import {recoveryListener} from './api/recoveryListener';
import {requestFailureListener} from './api/requestFailureListener';
import {
  downloadsFormat,
  openedFormat,
  readingFormat,
  savedFormat,
} from './articles/articleFormats';
import {articleListeners} from './articles/articleListeners';
import {downloadsSlice} from './articles/downloadsSlice';
import {openedSlice} from './articles/openedSlice';
import {readingSlice} from './articles/readingSlice';
import {savedSlice} from './articles/savedSlice';
import {deviceSlice} from './deviceSlice';
import {languageListener} from './languageListener';
import {notificationListeners} from './notifications/notificationListeners';
import {notificationsFormat} from './notifications/notificationsFormat';
import {notificationsSlice} from './notifications/notificationsSlice';
import {createSliceStorage} from './persistence/createSliceStorage';
import {persistSlice} from './persistence/persistSlice';
import {settingsFormat} from './settingsFormat';
import {settingsSlice} from './settingsSlice';
import {keptCardsSlice} from './studio/keptCardsSlice';
import {studioDraftFormat} from './studio/studioDraftFormat';
import {studioDraftSlice} from './studio/studioDraftSlice';

const PERSISTED_SLICES = [
  [settingsSlice, settingsFormat],
  [savedSlice, savedFormat],
  [downloadsSlice, downloadsFormat],
  [openedSlice, openedFormat],
  [readingSlice, readingFormat],
  [notificationsSlice, notificationsFormat],
  [studioDraftSlice, studioDraftFormat],
];

const LISTENERS = [
  languageListener,
  reconnectListener,
  recoveryListener,
  requestFailureListener,
  ...listCacheListeners,
  ...articleListeners,
  ...notificationListeners,
];

/** The extra argument of thunks and listeners adds `sliceStorage` to `dependencies`. */
export const createAppStore = dependencies => {
  const {adapters, i18n} = dependencies;
  const recordError = error => adapters.crashReporter.recordError(error);
  const sliceStorage = createSliceStorage(adapters.keyValueStorage, {
    onWriteError: error => {
      recordError(error);
      showErrorToast(i18n.t('errors.storage'));
    },
  });
  const extra = {...dependencies, sliceStorage};

  const listenerMiddleware = createListenerMiddleware({
    extra,
    onError: recordError,
  });
  LISTENERS.forEach(listener => listenerMiddleware.startListening(listener));

  return configureStore({
    reducer: combineSlices(
      contentApi,
      deviceSlice,
      keptCardsSlice,
      listCacheSlice,
      ...PERSISTED_SLICES.map(([slice, format]) =>
        persistSlice(slice, format, sliceStorage),
      ),
    ),
    preloadedState: {
      device: {
        ...deviceSlice.getInitialState(),
        ...adapters.phoneLocale.readSettings(),
      },
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: extra},
        // These development checks traverse every cached list on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(contentApi.middleware),
  });
};
