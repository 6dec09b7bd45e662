import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';

const adapter = createEntityAdapter({
  sortComparer: (a, b) => Date.parse(b.keptAt) - Date.parse(a.keptAt),
});

/** The content of the files of keptCardFiles.js, newest first. */
export const keptCardsSlice = createSlice({
  name: 'keptCards',
  initialState: adapter.getInitialState({status: 'loading'}),
  reducers: {
    keptCardsRead: (state, {payload}) => {
      adapter.setAll(state, payload);
      state.status = 'loaded';
    },
    keptCardsReadFailed: state => {
      state.status = 'failed';
    },
    cardKept: adapter.addOne,
    keptCardDeleted: adapter.removeOne,
  },
  selectors: {
    selectKeptCards: adapter.getSelectors().selectAll,
    selectKeptCardsStatus: state => state.status,
  },
});

export const {keptCardsRead, keptCardsReadFailed, cardKept, keptCardDeleted} =
  keptCardsSlice.actions;

export const {selectKeptCards, selectKeptCardsStatus} =
  keptCardsSlice.selectors;
