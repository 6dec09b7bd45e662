import {calculateExpiry, isExpired} from '../../utils/downloadExpiry';
import {
  listDownloadFileIds,
  readDownloadFile,
  removeDownloadFiles,
  writeDownloadFile,
} from './downloadFiles';
import {
  downloadCorrected,
  downloadRecorded,
  downloadsRemoved,
  downloadsSlice,
  selectDownloads,
  selectUnexpiredDownload,
} from './downloadsSlice';
import {summarizeNewsletter} from './summarizeNewsletter';

/**
 * Stores `newsletter` for 30 days from `downloadedAt`, and resolves to the
 * download. When the file cannot be written, it rejects and records nothing.
 */
export const downloadArticle =
  (newsletter, downloadedAt = new Date().toISOString()) =>
  async (dispatch, getState, {adapters}) => {
    await writeDownloadFile(adapters.fileStorage, newsletter);
    const download = {
      newsletterId: newsletter.id,
      downloadedAt,
      expiresAt: calculateExpiry(downloadedAt),
      summary: summarizeNewsletter(newsletter),
    };
    dispatch(downloadRecorded(download));
    return download;
  };

/** Resolves to null unless the newsletter has an unexpired, readable download. */
export const readDownloadedNewsletter =
  newsletterId =>
  async (dispatch, getState, {adapters}) => {
    if (!selectUnexpiredDownload(getState(), newsletterId, Date.now())) {
      return null;
    }
    const file = await readDownloadFile(adapters.fileStorage, newsletterId);
    return file?.newsletter ?? null;
  };

/** Resolves to the normalized body text of each of `downloads`, by newsletter ID. */
export const readBodySearchTexts =
  downloads =>
  async (dispatch, getState, {adapters}) => {
    const entries = await Promise.all(
      downloads.map(async ({newsletterId}) => {
        const file = await readDownloadFile(adapters.fileStorage, newsletterId);
        return [newsletterId, file?.bodySearchText];
      }),
    );
    return Object.fromEntries(entries);
  };

export const deleteDownloads =
  newsletterIds =>
  (dispatch, getState, {adapters}) => {
    dispatch(downloadsRemoved(newsletterIds));
    return removeDownloadFiles(adapters.fileStorage, newsletterIds);
  };

/** Removes expired downloads, and every file that no download refers to. */
export const purgeDownloads =
  () =>
  async (dispatch, getState, {adapters, sliceStorage}) => {
    // After a failed read the index is empty, and every file would look unused.
    if (sliceStorage.hasReadFailed(downloadsSlice.name)) {
      return;
    }
    const now = Date.now();
    const expiredIds = selectDownloads(getState())
      .filter(download => isExpired(download, now))
      .map(download => download.newsletterId);
    dispatch(downloadsRemoved(expiredIds));

    const fileIds = await listDownloadFileIds(adapters.fileStorage);
    await removeDownloadFiles(
      adapters.fileStorage,
      fileIds.filter(id => !selectUnexpiredDownload(getState(), id, now)),
    );
  };

/** Replaces the text of a download when `newsletter` differs, and keeps its expiry. */
export const correctDownload =
  newsletter =>
  async (dispatch, getState, {adapters}) => {
    const download = selectUnexpiredDownload(
      getState(),
      newsletter.id,
      Date.now(),
    );
    if (!download) {
      return;
    }
    const file = await readDownloadFile(adapters.fileStorage, newsletter.id);
    // The index and the file are written separately, so either can be outdated.
    const isCurrent =
      download.summary.updatedAt === newsletter.updatedAt &&
      JSON.stringify(file?.newsletter) === JSON.stringify(newsletter);
    if (!isCurrent) {
      await writeDownloadFile(adapters.fileStorage, newsletter);
      dispatch(
        downloadCorrected({
          id: newsletter.id,
          changes: {summary: summarizeNewsletter(newsletter)},
        }),
      );
    }
  };
