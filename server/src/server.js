import {once} from 'node:events';
import {mkdir} from 'node:fs/promises';
import pino from 'pino';
import {upgradeStoredMedia} from './admin/media/upgradeStoredMedia.js';
import {systemClock} from './clock.js';
import {runCommand} from './commands/runCommand.js';
import {parseConfig} from './config.js';
import {createApp} from './createApp.js';
import {createPool} from './db/createPool.js';
import {deleteExpiredRows} from './expiredRows.js';
import {runHourly} from './runHourly.js';

// Node's default of 5 minutes would cut off a 500 MB video on a slow uplink.
const REQUEST_TIMEOUT_MS = 30 * 60_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_POLL_INTERVAL_MS = 100;

// The listeners stay, because npm repeats a signal that the whole process group received.
const waitForShutdownSignal = () =>
  new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));

/** Resolves once the running requests have finished. */
const closeServer = async server => {
  server.close();
  // close() leaves a keep-alive connection open when its request finishes later.
  const pollTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CONNECTION_POLL_INTERVAL_MS,
  );
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await once(server, 'close');
  clearInterval(pollTimer);
};

await runCommand(async () => {
  const config = parseConfig(process.env);
  await mkdir(config.mediaDirectory, {recursive: true});

  const logger = pino();
  const pool = createPool({databaseUrl: config.databaseUrl, logger});
  const dependencies = {config, pool, clock: systemClock, logger};
  const shutdownSignal = waitForShutdownSignal();
  const server = createApp(dependencies).listen(config.port, config.host);
  server.requestTimeout = REQUEST_TIMEOUT_MS;
  await once(server, 'listening');
  logger.info(server.address(), 'server listening');
  const taskController = new AbortController();
  const tasks = [deleteExpiredRows, upgradeStoredMedia].map(task =>
    runHourly(task, dependencies, taskController.signal),
  );

  const signal = await shutdownSignal;
  logger.info({signal}, 'server shutting down');
  taskController.abort();
  await Promise.all([closeServer(server), ...tasks]);
  await pool.end();
});
