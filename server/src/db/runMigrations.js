import {fileURLToPath} from 'node:url';
import noop from 'lodash-es/noop.js';
import {runner} from 'node-pg-migrate';
import {withClient} from './withClient.js';

/** Applies the pending migrations in one transaction, and returns them. */
export const runMigrations = databaseUrl =>
  withClient(databaseUrl, client =>
    runner({
      dbClient: client,
      dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: noop,
    }),
  );
