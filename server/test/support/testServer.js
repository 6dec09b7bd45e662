import {cp, mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, afterEach, before, beforeEach} from 'node:test';
import pino from 'pino';
import {parseConfig} from '../../src/config.js';
import {createApp} from '../../src/createApp.js';
import {createPool} from '../../src/db/createPool.js';
import {createApiClient} from './apiClient.js';
import {createTemporaryDatabase, dropDatabase} from './database.js';

export const INITIAL_TIME = new Date('2027-06-08T12:00:00Z');

export const buildEnvironment = overrides => ({
  DATABASE_URL: 'postgres://localhost/tilia',
  PUBLIC_URL: 'http://tilia.example',
  MEDIA_DIRECTORY: tmpdir(),
  SESSION_SECRET: 's'.repeat(32),
  ...overrides,
});

const createTestClock = () => {
  let currentTime = INITIAL_TIME;
  return {
    now: () => currentTime,
    setTime: time => {
      currentTime = new Date(time);
    },
    advanceTime: durationMs => {
      currentTime = new Date(currentTime.getTime() + durationMs);
    },
  };
};

// TRUNCATE would recreate every table and index file. Foreign keys are checked at
// the end of the one statement, so the order of the tables does not matter.
const deleteAllRows = async ({pool}) => {
  const {rows} = await pool.query(
    `SELECT quote_ident(tablename) AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> 'schema_migrations'`,
  );
  const deletions = rows.map(
    ({name}, index) => `deletion_${index} AS (DELETE FROM ${name})`,
  );
  await pool.query(`WITH ${deletions.join(', ')} SELECT`);
};

const setUpServer = ({createDatabase, prepareData, environmentOverrides}) => {
  const server = {logEntries: []};
  server.logger = pino(
    {},
    {write: line => server.logEntries.push(JSON.parse(line))},
  );
  let databaseUrl;

  before(async () => {
    databaseUrl = await createDatabase();
    server.pool = createPool({databaseUrl, logger: server.logger});
  });

  beforeEach(async () => {
    const environment = buildEnvironment({
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'tilia-media-')),
      ...environmentOverrides,
    });
    server.config = parseConfig(environment);
    server.clock = createTestClock();
    server.logEntries = [];
    await prepareData(server);
    server.app = createApp(server);
    server.client = createApiClient(server.app);
  });

  afterEach(() => rm(server.config.mediaDirectory, {recursive: true}));

  after(async () => {
    await server.pool.end();
    await dropDatabase(databaseUrl);
  });

  return server;
};

/**
 * Call it inside a `describe`. Each test of that suite gets a new app on an
 * empty database and media directory, with the clock at INITIAL_TIME.
 *
 * The returned object holds the app's dependencies (`config`, `pool`, `clock`,
 * `logger`), the `app`, its supertest `client` and the parsed `logEntries`.
 */
export const setUpTestServer = environmentOverrides =>
  setUpServer({
    createDatabase: createTemporaryDatabase,
    prepareData: deleteAllRows,
    environmentOverrides,
  });

/**
 * Like setUpTestServer, on the `database.sql` and `media` that an earlier version
 * stored in `directory`. The suite's tests share the one migrated database.
 */
export const setUpUpgradedServer = directory =>
  setUpServer({
    createDatabase: async () =>
      createTemporaryDatabase({
        dump: await readFile(new URL('database.sql', directory), 'utf8'),
      }),
    prepareData: ({config}) =>
      cp(new URL('media', directory), config.mediaDirectory, {recursive: true}),
  });
