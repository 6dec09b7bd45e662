import {LANGUAGE_CODES} from '../../constants/api';
import {selectLanguage} from '../settingsSlice';
import {
  listCacheSlice,
  listFileRead,
  listsDiscarded,
  pageReceived,
  selectCachedItems,
} from './listCacheSlice';
import {removeListFiles, writeListFile} from './listFiles';
import {isFiltered, isPaged} from './listQuery';

const {selectSlice} = listCacheSlice;

const storeChangedLists = (action, {getState, getOriginalState, extra}) => {
  const previousState = getOriginalState();
  const changedEntries = Object.values(selectSlice(getState())).filter(
    entry =>
      entry &&
      !isFiltered(entry.list) &&
      entry.items !== selectCachedItems(previousState, entry.list),
  );
  return Promise.all(
    changedEntries.map(({list, items}) =>
      writeListFile(extra.adapters.fileStorage, list, items),
    ),
  );
};

/** No refresh reaches the other languages, so they would keep an erased item. */
const discardOtherLanguages = (
  {payload: {list, isFirst}},
  {dispatch, getState, extra},
) => {
  if (!isFirst || !isPaged(list) || isFiltered(list)) {
    return undefined;
  }
  const otherLists = LANGUAGE_CODES.filter(
    lang => lang !== list.lang && lang !== selectLanguage(getState()),
  ).map(lang => ({resource: list.resource, lang}));
  dispatch(listsDiscarded(otherLists));
  return removeListFiles(extra.adapters.fileStorage, otherLists);
};

export const listCacheListeners = [
  {
    predicate: (action, state, previousState) =>
      selectSlice(state) !== selectSlice(previousState) &&
      !listFileRead.match(action),
    effect: storeChangedLists,
  },
  {actionCreator: pageReceived, effect: discardOtherLanguages},
];
