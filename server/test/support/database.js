import {randomUUID} from 'node:crypto';
import pg from 'pg';
import {parseDatabaseUrl} from '../../src/config.js';
import {runMigrations} from '../../src/db/runMigrations.js';
import {withClient} from '../../src/db/withClient.js';

const MAINTENANCE_DATABASE = 'postgres';

const replaceDatabaseName = (databaseUrl, name) => {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
};

const getQuotedName = databaseUrl =>
  pg.escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );

const runMaintenanceStatement = (databaseUrl, statement) =>
  withClient(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), client =>
    client.query(statement),
  );

/** Creates the database that `databaseUrl` names. */
export const createDatabase = databaseUrl =>
  runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${getQuotedName(databaseUrl)} ENCODING 'UTF8' TEMPLATE template0`,
  );

// WITH (FORCE) would fail for an ordinary role while autovacuum is connected.
export const dropDatabase = async databaseUrl => {
  await withClient(databaseUrl, client =>
    client.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND usename = current_user
         AND pid <> pg_backend_pid()`,
    ),
  );
  await runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE ${getQuotedName(databaseUrl)}`,
  );
};

const generateTemporaryUrl = () =>
  replaceDatabaseName(
    parseDatabaseUrl(process.env),
    `tilia_test_${randomUUID().replaceAll('-', '')}`,
  );

/**
 * Creates a migrated database beside the one at DATABASE_URL, and returns its URL.
 * The SQL in `dump` is loaded before the migrations run.
 */
export const createTemporaryDatabase = async ({dump} = {}) => {
  const databaseUrl = generateTemporaryUrl();
  await createDatabase(databaseUrl);
  if (dump) {
    await withClient(databaseUrl, client => client.query(dump));
  }
  await runMigrations(databaseUrl);
  return databaseUrl;
};

/** Creates a temporary copy of the unused database at `sourceUrl`, and returns its URL. */
export const copyDatabase = async sourceUrl => {
  const databaseUrl = generateTemporaryUrl();
  await runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${getQuotedName(databaseUrl)} TEMPLATE ${getQuotedName(sourceUrl)}`,
  );
  return databaseUrl;
};

export const countRows = async ({pool}, table) =>
  (await pool.query(`SELECT FROM ${table}`)).rowCount;

/** Returns the rows of every table as one XML text. */
export const dumpDatabase = async ({pool}) => {
  const {rows} = await pool.query(
    "SELECT schema_to_xml('public', true, false, '') AS dump",
  );
  return rows[0].dump;
};
