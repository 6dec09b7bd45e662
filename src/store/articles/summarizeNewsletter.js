/**
 * Drops the body, which is too large for the persisted slices.
 *
 * @param {import('../../services/api/types').Newsletter} newsletter
 * @returns {import('../../services/api/types').NewsletterSummary}
 */
export const summarizeNewsletter = ({
  bodyMarkdown,
  videoUrls,
  media,
  ...summary
}) => summary;
