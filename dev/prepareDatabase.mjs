import {runCommand} from '../server/src/commands/runCommand.js';
import {parseConfig} from '../server/src/config.js';
import {runMigrations} from '../server/src/db/runMigrations.js';
import {withClient} from '../server/src/db/withClient.js';
import {createDatabase} from '../server/test/support/database.js';
import {seedDatabase} from './seed/seedDatabase.mjs';
import {DEMO_ACCOUNTS} from './seed/seedEditor.mjs';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

const createDatabaseIfAbsent = async databaseUrl => {
  try {
    await withClient(databaseUrl, client => client.query('SELECT 1'));
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_SQLSTATE) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
};

/** Exits with a short message when DATABASE_URL is unset or unreachable. */
export const prepareDatabase = (environment, siteUrl) =>
  runCommand(async () => {
    const config = parseConfig(environment);
    await createDatabaseIfAbsent(config.databaseUrl);
    await runMigrations(config.databaseUrl);
    await seedDatabase(config, siteUrl);
    for (const [role, {email, password}] of Object.entries(DEMO_ACCOUNTS)) {
      console.log(`Back office ${role}: ${email} / ${password}`);
    }
  });
