import {purgeDeletedItems} from './admin/content/deletedItems.js';
import {deleteExpiredDevices} from './resources/devices/repository.js';
import {deleteExpiredSessions} from './resources/editors/sessionRepository.js';
import {deleteExpiredAttempts} from './resources/editors/signInAttemptRepository.js';

// Each is idempotent, because every instance runs it.
const DELETIONS = [
  deleteExpiredSessions,
  deleteExpiredAttempts,
  deleteExpiredDevices,
  purgeDeletedItems,
];

/** A deletion that fails is logged, and does not stop the others. */
export const deleteExpiredRows = async ({config, pool, clock, logger}) => {
  for (const deleteRows of DELETIONS) {
    try {
      await deleteRows(pool, clock.now(), config);
    } catch (error) {
      logger.warn({reason: error.message}, `${deleteRows.name} failed`);
    }
  }
};
