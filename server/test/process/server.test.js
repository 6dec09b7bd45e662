import assert from 'node:assert/strict';
import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {describe, it} from 'node:test';
import {countRows} from '../support/database.js';
import {interruptAtTable} from '../support/locks.js';
import {buildEnvironment, setUpTestServer} from '../support/testServer.js';

describe('the server process', {timeout: 120_000}, () => {
  const server = setUpTestServer();

  const buildOptions = overrides => ({
    cwd: new URL('../..', import.meta.url),
    encoding: 'utf8',
    env: {
      ...process.env,
      ...buildEnvironment({
        DATABASE_URL: server.config.databaseUrl,
        PORT: '0',
        ...overrides,
      }),
    },
  });

  const startProcess = async (testContext, overrides) => {
    const child = spawn('npm', ['start', '--silent'], buildOptions(overrides));
    testContext.after(() => child.kill());
    const logLines = createInterface(child.stdout);
    const [firstLine] = await once(logLines, 'line');
    const {address, port} = JSON.parse(firstLine);
    return {child, logLines, address, url: `http://localhost:${port}`};
  };

  it('listens on the loopback interface by default', async testContext => {
    const {address} = await startProcess(testContext, {HOST: ''});

    assert.equal(address, '127.0.0.1');
  });

  it('deletes expired rows at startup', async testContext => {
    await server.pool.query(
      "INSERT INTO editor_sessions VALUES ('expired', '{}', '2020-01-01')",
    );

    const {child} = await startProcess(testContext);
    child.kill('SIGTERM');
    await once(child, 'exit');

    assert.equal(await countRows(server, 'editor_sessions'), 0);
  });

  it('finishes a running request on a repeated SIGTERM', async testContext => {
    const {child, logLines, url} = await startProcess(testContext);

    const response = await interruptAtTable(server.config.databaseUrl, {
      table: 'products',
      startOperation: () => fetch(`${url}/products`),
      interruptOperation: async () => {
        child.kill('SIGTERM');
        const [line] = await once(logLines, 'line');
        process.kill(JSON.parse(line).pid, 'SIGTERM');
      },
    });

    assert.equal(response.status, 200);
  });

  it('exits with status 0 on SIGTERM', async testContext => {
    const {child, url} = await startProcess(testContext);
    await fetch(`${url}/health`);

    child.kill('SIGTERM');
    const [exitCode] = await once(child, 'exit');

    assert.equal(exitCode, 0);
  });

  it('names an invalid variable, without a stack trace', () => {
    const {stderr} = spawnSync(
      process.execPath,
      ['src/server.js'],
      buildOptions({SESSION_SECRET: 'short'}),
    );

    assert.equal(
      stderr,
      'SESSION_SECRET must be a random string of at least 32 characters.\n',
    );
  });

  it('names DATABASE_URL when the migration cannot use the database', () => {
    const url = new URL(server.config.databaseUrl);
    url.pathname += '_absent';

    const {stderr} = spawnSync(
      process.execPath,
      ['src/commands/migrate.js'],
      buildOptions({DATABASE_URL: url.href}),
    );

    assert.match(stderr, /^Cannot use the database at DATABASE_URL/);
  });
});
