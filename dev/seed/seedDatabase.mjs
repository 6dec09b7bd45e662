import {systemClock} from '../../server/src/clock.js';
import {createPool} from '../../server/src/db/createPool.js';
import {seedContent} from './seedContent.mjs';
import {seedEditor} from './seedEditor.mjs';

/** @param {{databaseUrl: string, mediaDirectory: string}} config */
export const seedDatabase = async (config, siteUrl) => {
  const pool = createPool({databaseUrl: config.databaseUrl, logger: console});
  const dependencies = {config, pool, clock: systemClock};
  try {
    await seedContent(dependencies, {siteUrl});
    await seedEditor(dependencies);
  } finally {
    await pool.end();
  }
};
