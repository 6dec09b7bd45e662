import {existsSync} from 'node:fs';
import {systemClock} from '../../server/src/clock.js';
import {createPool} from '../../server/src/db/createPool.js';
import {seedContent} from './seedContent.mjs';
import {seedAccounts} from './seedEditor.mjs';
import {seedMedia} from './seedMedia.mjs';

const isDatabaseEmpty = async pool => {
  const {rowCount} = await pool.query(
    'SELECT id FROM content_items UNION ALL SELECT id FROM products LIMIT 1',
  );
  return rowCount === 0;
};

/**
 * Seeds the database if it is empty.
 *
 * @param {{databaseUrl: string, mediaDirectory: string}} config
 */
export const seedDatabase = async (config, siteUrl) => {
  const pool = createPool({databaseUrl: config.databaseUrl, logger: console});
  const dependencies = {config, pool, clock: systemClock};
  try {
    if (await isDatabaseEmpty(pool)) {
      await seedContent(dependencies, {siteUrl});
      await seedAccounts(dependencies);
    } else if (!existsSync(config.mediaDirectory)) {
      // Another checkout seeded this database. The files get the same hashed names.
      await seedMedia(dependencies);
    }
  } finally {
    await pool.end();
  }
};
