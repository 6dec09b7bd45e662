import moment from 'moment';

export const DOWNLOAD_LIFETIME_DAYS = 30;

export const calculateExpiry = downloadedAt =>
  moment.utc(downloadedAt).add(DOWNLOAD_LIFETIME_DAYS, 'days').toISOString();

export const isExpired = ({expiresAt}, now) => now >= Date.parse(expiresAt);

/**
 * A started day counts, so an unexpired download has at least one day left.
 * `now` can precede the download, since screens read the clock only periodically.
 */
export const countDaysLeft = ({expiresAt}, now) =>
  Math.min(
    Math.ceil(moment.utc(expiresAt).diff(now, 'days', true)),
    DOWNLOAD_LIFETIME_DAYS,
  );
