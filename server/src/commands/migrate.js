import {parseDatabaseUrl} from '../config.js';
import {runMigrations} from '../db/runMigrations.js';
import {runCommand} from './runCommand.js';

await runCommand(async () => {
  const migrations = await runMigrations(parseDatabaseUrl(process.env));
  console.log(
    `The database is up to date; migrations run: ${migrations.length}.`,
  );
});
