// `npm run dev`: prepares the database, then runs every service until Ctrl-C.
import {existsSync} from 'node:fs';
import concurrently from 'concurrently';

const SITE_URL = 'http://localhost:4100';

const SERVER_ENVIRONMENT = {
  PORT: '4000',
  PUBLIC_URL: 'http://localhost:4000',
  MEDIA_DIRECTORY: 'dev/.media',
  SESSION_SECRET: 'session-secret-for-development-only',
};

if (!existsSync('server/node_modules')) {
  console.error(
    "The server's packages are missing. Run: npm ci --prefix server",
  );
  process.exit(1);
}

// Imported after the check above, because it needs the server's packages.
const {prepareDatabase} = await import('./prepareDatabase.mjs');
await prepareDatabase({...process.env, ...SERVER_ENVIRONMENT}, SITE_URL);

const {result} = concurrently(
  [
    {
      name: 'api',
      command: 'node --watch server/src/server.js',
      env: SERVER_ENVIRONMENT,
    },
    {
      name: 'site',
      command: 'node --watch dev/companySite/main.mjs',
      env: {PORT: new URL(SITE_URL).port},
    },
    {name: 'metro', command: 'react-native start --no-interactive'},
    {name: 'preview', command: 'vite dev/preview'},
  ],
  {killOthersOn: ['failure', 'success'], prefixColors: ['auto']},
);
await result.catch(() => {
  process.exitCode = 1;
});
