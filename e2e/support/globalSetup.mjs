import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {build, loadEnv} from 'vite';
import {startCompanySite} from '../../dev/companySite/startCompanySite.mjs';
import {seedDatabase} from '../../dev/seed/seedDatabase.mjs';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../server/test/support/database.js';

const DEVELOPMENT_SITE_URL = 'http://localhost:4100';

const buildPreview = (outDir, siteUrl) => {
  for (const [name, value] of Object.entries(
    loadEnv('development', '.', 'TILIA_'),
  )) {
    process.env[name] = value.replace(DEVELOPMENT_SITE_URL, siteUrl);
  }
  return build({root: 'dev/preview', logLevel: 'error', build: {outDir}});
};

/** Prepares what all tests share. Workers find it through the E2E_ variables. */
const setUpSharedResources = async () => {
  const {url: siteUrl, stop: stopSite} = await startCompanySite(0);
  const directory = await mkdtemp(path.join(tmpdir(), 'tilia-e2e-'));
  const databaseUrl = await createTemporaryDatabase();
  await seedDatabase(
    {databaseUrl, mediaDirectory: path.join(directory, 'media')},
    siteUrl,
  );
  await buildPreview(path.join(directory, 'preview'), siteUrl);
  Object.assign(process.env, {
    E2E_DIRECTORY: directory,
    E2E_SEEDED_DATABASE_URL: databaseUrl,
    E2E_SITE_URL: siteUrl,
  });

  return async () => {
    stopSite();
    await dropDatabase(databaseUrl);
    await rm(directory, {recursive: true});
  };
};

export default setUpSharedResources;
