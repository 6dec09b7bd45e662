import sortBy from 'lodash-es/sortBy.js';
import {recordActivity} from '../../activity/repository.js';
import {saveProfiles, withProfileLock} from '../editingRepository.js';
import {extractHostname} from './columns.js';
import {listSubdomainProblems, removeDuplicates} from './duplicates.js';
import {InvalidImportError} from './InvalidImportError.js';
import {MAX_PROBLEM_COUNT, MAX_REMOVAL_PERCENT} from './limits.js';
import {readMemberBatches} from './readMemberBatches.js';
import {RemovalLimitError} from './RemovalLimitError.js';
import {
  createImportTable,
  deleteMissingProfiles,
  withRollback,
} from './repository.js';
import {describeSummary} from './summary.js';

/**
 * @typedef {object} ImportOptions
 * @property {string} filePath
 * @property {string} fileName For Activity.
 * @property {string} businessDomain
 * @property {boolean} removesMissing Removes the members that the file lacks.
 * @property {boolean} isForced Lifts the limit on that removal.
 * @property {boolean} [isDryRun] Stores nothing.
 * @property {string | null} actor
 * @property {Date} now
 */

const saveMembers = async (
  client,
  {filePath, businessDomain, removesMissing},
) => {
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

  // The member of an invalid row would count as missing.
  const includesMissing = !removesMissing && allProblems.length === 0;
  allProblems.push(...(await listSubdomainProblems(client, {includesMissing})));
  if (allProblems.length > 0) {
    throw new InvalidImportError(
      sortBy(allProblems, 'rowNumber').slice(0, MAX_PROBLEM_COUNT),
    );
  }
  if (summary.memberCount === 0) {
    throw new InvalidImportError([
      {message: 'The file has no members below its header.'},
    ]);
  }
  return summary;
};

const checkRemovalLimit = ({memberCount, addedCount, removedCount}) => {
  const storedCount = memberCount - addedCount + removedCount;
  if (removedCount * 100 > storedCount * MAX_REMOVAL_PERCENT) {
    throw new RemovalLimitError(
      `The file lacks ${removedCount} of the ${storedCount} members, more than ${MAX_REMOVAL_PERCENT}%. Check that it is complete.`,
    );
  }
};

const applyFile = async (client, options) => {
  await createImportTable(client);
  const summary = await saveMembers(client, options);
  if (options.removesMissing) {
    summary.removedCount = await deleteMissingProfiles(client);
    if (!options.isForced) {
      checkRemovalLimit(summary);
    }
  }
  await recordActivity(client, {
    actor: options.actor,
    action: 'imported',
    subject: 'Members',
    title: options.fileName,
    detail: describeSummary(summary),
    now: options.now,
  });
  return summary;
};

/**
 * Applies the whole CSV file or none of it. Throws an InvalidImportError, a
 * RemovalLimitError or a ProfilesLockedError.
 *
 * @param {import('pg').Pool} pool
 * @param {ImportOptions} options
 * @returns {Promise<import('./summary.js').ImportSummary>}
 */
export const importMembers = (pool, options) =>
  withProfileLock(pool, client =>
    options.isDryRun
      ? withRollback(client, () => applyFile(client, options))
      : applyFile(client, options),
  );
