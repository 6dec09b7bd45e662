import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';
import {showErrorToast} from '../../feedback/toast';
import {summarizeNewsletter} from '../../utils/summarizeNewsletter';

// The slice is one AsyncStorage row, and Android cannot read a row over 2 MB.
const MAX_SAVED_COUNT = 1000;

/**
 * @typedef {object} SavedItem
 * @property {string} newsletterId
 * @property {string} savedAt
 * @property {import('../../services/api/types').NewsletterSummary} summary
 */

const savedItems = createEntityAdapter({
  selectId: item => item.newsletterId,
  sortComparer: (a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt),
});

export const savedSlice = createSlice({
  name: 'saved',
  initialState: savedItems.getInitialState(),
  reducers: {
    articleSaved: savedItems.setOne,
    articleUnsaved: savedItems.removeOne,
  },
});

export const {articleSaved, articleUnsaved} = savedSlice.actions;

const selectors = savedItems.getSelectors(savedSlice.selectSlice);

/** @returns {SavedItem[]} The most recently saved first. */
export const selectSavedItems = selectors.selectAll;

export const selectIsSaved = (state, newsletterId) =>
  Boolean(selectors.selectById(state, newsletterId));

export const toggleSaved =
  newsletter =>
  (dispatch, getState, {i18n}) => {
    if (selectIsSaved(getState(), newsletter.id)) {
      dispatch(articleUnsaved(newsletter.id));
    } else if (selectors.selectTotal(getState()) >= MAX_SAVED_COUNT) {
      showErrorToast(i18n.t('news.saveLimit'));
    } else {
      dispatch(
        articleSaved({
          newsletterId: newsletter.id,
          savedAt: new Date().toISOString(),
          summary: summarizeNewsletter(newsletter),
        }),
      );
    }
  };
