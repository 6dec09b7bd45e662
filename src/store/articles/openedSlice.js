import {createSlice} from '@reduxjs/toolkit';
import moment from 'moment';

const UNREAD_PERIOD_MS = moment.duration(14, 'days').asMilliseconds();

const isInUnreadPeriod = (time, now) =>
  now - Date.parse(time) < UNREAD_PERIOD_MS;

/** Which recent articles were opened, for the unread dot. */
export const openedSlice = createSlice({
  name: 'opened',
  initialState: {openedAtById: {}},
  reducers: {
    articleOpened: (state, {payload: {newsletterId, openedAt}}) => {
      // An article that was opened before the period is too old for a dot.
      const recentEntries = Object.entries(state.openedAtById).filter(
        ([, time]) => isInUnreadPeriod(time, Date.parse(openedAt)),
      );
      state.openedAtById = {
        ...Object.fromEntries(recentEntries),
        [newsletterId]: openedAt,
      };
    },
  },
  selectors: {
    selectWasOpenedRecently: (state, id) => id in state.openedAtById,
    selectIsUnread: (state, {id, publishedAt}, now) =>
      !state.openedAtById[id] && isInUnreadPeriod(publishedAt, now),
  },
});

export const {articleOpened} = openedSlice.actions;
export const {selectWasOpenedRecently, selectIsUnread} = openedSlice.selectors;
