import {saveProfiles, withProfileLock} from '../editingRepository.js';
import {extractHostname} from './columns.js';
import {InvalidImportError} from './InvalidImportError.js';
import {MAX_PROBLEM_COUNT} from './limits.js';
import {readMemberBatches} from './readMemberBatches.js';
import {createImportTable, recordImportedMembers} from './repository.js';

/** Drops repeated members from `batch`. A repetition with other values is a problem. */
const removeDuplicates = async (client, batch) => {
  const duplicates = await recordImportedMembers(client, batch.members);
  const rowNumbers = new Set(duplicates.map(({rowNumber}) => rowNumber));
  const conflicts = duplicates
    .filter(({isIdentical}) => !isIdentical)
    .map(({rowNumber, memberId, firstRowNumber}) => ({
      rowNumber,
      column: 'member_id',
      value: memberId,
      message: `Row ${firstRowNumber} has the same member ID with different details.`,
    }));
  return {
    members: batch.members.filter(({rowNumber}) => !rowNumbers.has(rowNumber)),
    problems: [...batch.problems, ...conflicts].sort(
      (a, b) => a.rowNumber - b.rowNumber,
    ),
  };
};

/**
 * Adds or updates every member of the CSV file, or none. Each statement of the
 * transaction handles one batch, so none approaches the statement timeout.
 * Throws an InvalidImportError or a ProfilesLockedError.
 *
 * @param {import('pg').Pool} pool
 * @param {{filePath: string, businessDomain: string}} options
 * @returns {Promise<{memberCount: number, addedCount: number, updatedCount: number}>}
 */
export const importMembers = (pool, {filePath, businessDomain}) =>
  withProfileLock(pool, async client => {
    await createImportTable(client);
    const summary = {memberCount: 0, addedCount: 0, updatedCount: 0};
    const allProblems = [];
    const batches = readMemberBatches(filePath, {
      businessDomain: extractHostname(businessDomain),
    });

    for await (const batch of batches) {
      const {members, problems} = await removeDuplicates(client, batch);
      allProblems.push(...problems);
      if (allProblems.length >= MAX_PROBLEM_COUNT) {
        break;
      }
      if (allProblems.length === 0) {
        const {addedCount, updatedCount} = await saveProfiles(client, members);
        summary.memberCount += members.length;
        summary.addedCount += addedCount;
        summary.updatedCount += updatedCount;
      }
    }

    if (allProblems.length > 0) {
      throw new InvalidImportError(allProblems.slice(0, MAX_PROBLEM_COUNT));
    }
    if (summary.memberCount === 0) {
      throw new InvalidImportError([
        {message: 'The file has no members below its header.'},
      ]);
    }
    return summary;
  });
