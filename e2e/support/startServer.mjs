import {once} from 'node:events';
import {cp, mkdtemp} from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import {systemClock} from '../../server/src/clock.js';
import {parseConfig} from '../../server/src/config.js';
import {createApp} from '../../server/src/createApp.js';
import {createPool} from '../../server/src/db/createPool.js';
import {
  copyDatabase,
  dropDatabase,
} from '../../server/test/support/database.js';

const ERROR_LOGGER = {info: () => {}, warn: () => {}, error: console.error};

/**
 * Starts the real server on its own copy of the seed, with the built preview on
 * the same origin. Returns its `url`, its dependencies and `stop`.
 */
export const startServer = async () => {
  const {E2E_DIRECTORY, E2E_SEEDED_DATABASE_URL} = process.env;
  const mediaDirectory = await mkdtemp(path.join(E2E_DIRECTORY, 'media-'));
  await cp(path.join(E2E_DIRECTORY, 'media'), mediaDirectory, {
    recursive: true,
  });

  const app = express();
  const httpServer = app.listen(0, 'localhost');
  await once(httpServer, 'listening');
  const url = `http://localhost:${httpServer.address().port}`;

  const config = parseConfig({
    DATABASE_URL: await copyDatabase(E2E_SEEDED_DATABASE_URL),
    PUBLIC_URL: url,
    MEDIA_DIRECTORY: mediaDirectory,
    SESSION_SECRET: crypto.randomUUID(),
  });
  const pool = createPool({
    databaseUrl: config.databaseUrl,
    logger: ERROR_LOGGER,
  });
  const dependencies = {config, pool, clock: systemClock, logger: ERROR_LOGGER};
  app.use(
    express.static(path.join(E2E_DIRECTORY, 'preview')),
    createApp(dependencies),
  );

  const stop = async () => {
    httpServer.close();
    httpServer.closeAllConnections();
    await pool.end();
    await dropDatabase(config.databaseUrl);
  };
  return {...dependencies, url, stop};
};
