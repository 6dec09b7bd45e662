import {createSlice} from '@reduxjs/toolkit';
import {articlesWithdrawn, summariesReceived} from './articleActions';
import {summarizeNewsletter} from './summarizeNewsletter';

const MAX_POSITION_COUNT = 50;
const MIN_OFFERED_PROGRESS = 0.1;
const MAX_OFFERED_PROGRESS = 0.9;

/**
 * The point of an article that is at the top of the screen, in terms that do
 * not depend on the font size.
 *
 * @typedef {object} Anchor
 * @property {string} blockKey
 * @property {number} blockIndex Used when a correction has changed the block's key.
 * @property {number} blockFraction The part of the block's height above the point.
 */

/**
 * @typedef {object} ReadingPosition
 * @property {import('../../services/api/types').NewsletterSummary} summary
 * @property {Anchor | null} anchor Null opens the article at its start.
 * @property {number} progress From 0 to 1.
 * @property {number} readingMinutes Of the whole article.
 * @property {boolean} isDismissed "Continue reading" does not offer it.
 */

/** The positions in the most recently read articles, the latest first. */
export const readingSlice = createSlice({
  name: 'reading',
  initialState: {positions: []},
  reducers: {
    positionRecorded: (state, {payload: {newsletter, ...fields}}) => {
      state.positions = [
        {
          ...fields,
          summary: summarizeNewsletter(newsletter),
          isDismissed: false,
        },
        ...state.positions.filter(({summary}) => summary.id !== newsletter.id),
      ].slice(0, MAX_POSITION_COUNT);
    },
    // It applies to all positions, so that no older article replaces the card.
    continueReadingDismissed: state => {
      state.positions.forEach(position => {
        position.isDismissed = true;
      });
    },
  },
  extraReducers: builder =>
    builder
      .addCase(summariesReceived, (state, {payload: summaries}) => {
        for (const {summary} of state.positions) {
          Object.assign(
            summary,
            summaries.find(({id}) => id === summary.id),
          );
        }
      })
      .addCase(articlesWithdrawn, (state, {payload: ids}) => {
        state.positions = state.positions.filter(
          ({summary}) => !ids.includes(summary.id),
        );
      }),
  selectors: {
    /** @returns {ReadingPosition | undefined} */
    selectPosition: ({positions}, newsletterId) =>
      positions.find(({summary}) => summary.id === newsletterId),
    /** @returns {ReadingPosition | undefined} */
    selectUnfinishedPosition: ({positions}) =>
      positions.find(
        ({progress, isDismissed}) =>
          !isDismissed &&
          progress >= MIN_OFFERED_PROGRESS &&
          progress <= MAX_OFFERED_PROGRESS,
      ),
  },
});

export const {positionRecorded, continueReadingDismissed} =
  readingSlice.actions;
export const {selectPosition, selectUnfinishedPosition} =
  readingSlice.selectors;
