import {z} from 'zod';
import {ConfigError, parseDatabaseUrl} from '../config.js';
import {withClient} from '../db/withClient.js';
import {runCommand} from './runCommand.js';

/** Runs `command` with a database client and the email address in the first argument. */
export const runEditorCommand = command =>
  runCommand(() => {
    const [email, ...extraArguments] = process.argv.slice(2);
    if (!z.email().safeParse(email).success || extraArguments.length > 0) {
      throw new ConfigError(
        'Expected one argument: an email address such as anna@example.com.',
      );
    }
    return withClient(parseDatabaseUrl(process.env), client =>
      command(client, email),
    );
  });

export const createUnknownEditorError = email =>
  new ConfigError(`No editor has the email address ${email}.`);
