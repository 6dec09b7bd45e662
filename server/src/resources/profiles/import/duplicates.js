import {MAX_PROBLEM_COUNT} from './limits.js';
import {listSharedSubdomains, recordImportedMembers} from './repository.js';

/** Drops repeated members from `batch`. A repetition with other values is a problem. */
export const removeDuplicates = async (client, batch) => {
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
    problems: [...batch.problems, ...conflicts],
  };
};

/** With `includesMissing`, a stored member that the file lacks also holds a subdomain. */
export const listSubdomainProblems = async (client, {includesMissing}) => {
  const rows = await listSharedSubdomains(client, {
    includesMissing,
    limit: MAX_PROBLEM_COUNT,
  });
  return rows.map(({rowNumber, subdomain, otherRowNumber, otherMemberId}) => ({
    rowNumber,
    column: 'verified_subdomain',
    value: subdomain,
    message: otherRowNumber
      ? `Row ${otherRowNumber} has the same subdomain.`
      : `Member ${otherMemberId}, who is not in this file, has the same subdomain.`,
  }));
};
