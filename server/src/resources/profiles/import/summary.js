/**
 * @typedef {object} ImportSummary
 * @property {number} memberCount The distinct members of the file.
 * @property {number} addedCount
 * @property {number} updatedCount
 * @property {number} [removedCount] Undefined unless missing members are removed.
 */

/**
 * "3 members: 1 added, 1 updated, 1 unchanged, 2 removed"
 *
 * @param {ImportSummary} summary
 */
export const describeSummary = summary => {
  const {memberCount, addedCount, updatedCount, removedCount} = summary;
  const counts = Object.entries({
    added: addedCount,
    updated: updatedCount,
    unchanged: memberCount - addedCount - updatedCount,
    removed: removedCount,
  })
    .filter(([, count]) => count !== undefined)
    .map(([outcome, count]) => `${count.toLocaleString('en')} ${outcome}`);
  const noun = memberCount === 1 ? 'member' : 'members';
  return `${memberCount.toLocaleString('en')} ${noun}: ${counts.join(', ')}`;
};
