import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';
import {isExpired} from '../../utils/downloadExpiry';

/**
 * The index entry of a downloaded article. Its body is in a file.
 *
 * @typedef {object} Download
 * @property {string} newsletterId
 * @property {string} downloadedAt
 * @property {string} expiresAt
 * @property {import('../../services/api/types').NewsletterSummary} summary
 */

const downloads = createEntityAdapter({
  selectId: download => download.newsletterId,
  sortComparer: (a, b) => Date.parse(b.expiresAt) - Date.parse(a.expiresAt),
});

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: downloads.getInitialState(),
  reducers: {
    downloadRecorded: downloads.setOne,
    downloadCorrected: downloads.updateOne,
    downloadsRemoved: downloads.removeMany,
  },
});

export const {downloadRecorded, downloadCorrected, downloadsRemoved} =
  downloadsSlice.actions;

const selectors = downloads.getSelectors(downloadsSlice.selectSlice);

/** @returns {Download[]} The newest first, with any that expired since the launch. */
export const selectDownloads = selectors.selectAll;

/** @returns {Download | undefined} */
export const selectUnexpiredDownload = (state, newsletterId, now) => {
  const download = selectors.selectById(state, newsletterId);
  return download && !isExpired(download, now) ? download : undefined;
};
