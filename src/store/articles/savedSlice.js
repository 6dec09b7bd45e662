import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';
import {showErrorToast} from '../../feedback/toast';
import {articlesWithdrawn, summariesReceived} from './articleActions';
import {summarizeNewsletter} from './summarizeNewsletter';

// The slice is one AsyncStorage row, and Android cannot read a row over 2 MB.
const MAX_SAVED_COUNT = 1000;

/**
 * @typedef {object} SavedItem
 * @property {string} newsletterId
 * @property {string} savedAt
 * @property {import('../../services/api/types').NewsletterSummary} summary
 * @property {boolean} [isWithdrawn]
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
  extraReducers: builder =>
    builder
      .addCase(summariesReceived, (state, {payload: summaries}) => {
        for (const summary of summaries) {
          const item = state.entities[summary.id];
          if (item) {
            // Equal values keep the state's identity, so it is not stored again.
            Object.assign(item.summary, summary);
            delete item.isWithdrawn;
          }
        }
      })
      .addCase(articlesWithdrawn, (state, {payload: ids}) =>
        savedItems.updateMany(
          state,
          ids.map(id => ({id, changes: {isWithdrawn: true}})),
        ),
      ),
});

export const {articleSaved, articleUnsaved} = savedSlice.actions;

const selectors = savedItems.getSelectors(savedSlice.selectSlice);

/** @returns {SavedItem[]} The most recently saved first. */
export const selectSavedItems = selectors.selectAll;

export const selectIsSaved = (state, newsletterId) =>
  Boolean(selectors.selectById(state, newsletterId));

/** Only saved items are kept after a withdrawal. */
export const selectIsWithdrawn = (state, newsletterId) =>
  Boolean(selectors.selectById(state, newsletterId)?.isWithdrawn);

/** Returns whether the newsletter is saved afterwards. */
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
    return selectIsSaved(getState(), newsletter.id);
  };
