import {ConfigError} from '../config.js';
import {describeDatabaseError, isDatabaseUnavailable} from '../db/errors.js';

/**
 * Runs an entry point. A failure that the operator can correct prints its
 * message without a stack trace, and exits with status 1.
 */
export const runCommand = async command => {
  try {
    await command();
  } catch (error) {
    if (error instanceof ConfigError) {
      console.error(error.message);
    } else if (isDatabaseUnavailable(error)) {
      console.error(describeDatabaseError(error));
    } else {
      throw error;
    }
    process.exit(1);
  }
};
