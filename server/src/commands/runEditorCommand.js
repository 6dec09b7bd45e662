import {z} from 'zod';
import {ConfigError} from '../config.js';
import {withTransaction} from '../db/withTransaction.js';
import {recordActivity} from '../resources/activity/repository.js';
import {runCommand} from './runCommand.js';
import {withCommandPool} from './withCommandPool.js';

const parseEmailArgument = () => {
  const [email, ...extraArguments] = process.argv.slice(2);
  if (!z.email().safeParse(email).success || extraArguments.length > 0) {
    throw new ConfigError(
      'Expected one argument: an email address such as anna@example.com.',
    );
  }
  return email.toLowerCase();
};

/**
 * Runs `command` in a transaction, with the email address in the first argument.
 * Records the `activity` that it returns, and prints its `output`.
 */
export const runEditorCommand = command =>
  runCommand(async () => {
    const email = parseEmailArgument();
    const changeAccount = async client => {
      const {activity, output} = await command(client, email);
      await recordActivity(client, {
        ...activity,
        actor: null,
        subject: 'Team',
        title: email,
        now: new Date(),
      });
      return output;
    };
    console.log(
      await withCommandPool(pool => withTransaction(pool, changeAccount)),
    );
  });

export const createUnknownEditorError = email =>
  new ConfigError(`No editor has the email address ${email}.`);
