import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {describe, it} from 'node:test';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {withProfileLock} from '../../src/resources/profiles/editingRepository.js';
import {createProfile} from '../support/factories.js';
import {setUpTestServer} from '../support/testServer.js';

const COMMAND_PATH = fileURLToPath(
  new URL('../../src/commands/importMembers.js', import.meta.url),
);

const VALID_ROW = 'AB01,Anna,https://a.example';

describe('members:import', () => {
  const server = setUpTestServer();

  const runCommand = commandArguments =>
    promisify(execFile)(process.execPath, [COMMAND_PATH, ...commandArguments], {
      env: {
        DATABASE_URL: server.config.databaseUrl,
        INIT_CWD: server.config.mediaDirectory,
      },
    });

  const importRow = async (row, ...options) => {
    await writeFile(
      path.join(server.config.mediaDirectory, 'members.csv'),
      `member_id,display_name,referral_url\n${row}\n`,
    );
    return runCommand(['members.csv', ...options]);
  };

  it('stores the members of a file in the caller’s directory', async () => {
    await importRow(VALID_ROW);

    await server.client.get('/profiles/AB01').expect(200);
  });

  it('prints a summary', async () => {
    await createProfile(server, {memberId: 'OLD1'});

    const {stdout} = await importRow(VALID_ROW, '--remove-missing', '--force');

    assert.equal(
      stdout,
      'Imported 1 member: 1 added, 0 updated, 0 unchanged, 1 removed.\n',
    );
  });

  it('stores nothing in a dry run', async () => {
    const {stdout} = await importRow(VALID_ROW, '--dry-run');

    assert.match(stdout, /Would import 1 member: 1 added/);
    await server.client.get('/profiles/AB01').expect(404);
  });

  it('exits with 1 and the usage for an unknown option', async () => {
    await assert.rejects(importRow(VALID_ROW, '--dryrun'), {
      code: 1,
      stderr: /Usage:/,
    });
  });

  it('exits with 2 and the problems for an invalid file', async () => {
    await assert.rejects(importRow('123,Anna,https://a.example'), {
      code: 2,
      stderr: /^Row 2, member_id, "123": A member ID has 4 to 20/,
    });
  });

  it('exits with 2 for a file that does not exist', async () => {
    await assert.rejects(runCommand(['absent.csv']), {
      code: 2,
      stderr: /^Cannot read .*absent\.csv/,
    });
  });

  it('exits with 3 when it would remove more than 10%', async () => {
    await createProfile(server, {memberId: 'OLD1'});

    await assert.rejects(importRow(VALID_ROW, '--remove-missing'), {
      code: 3,
      stderr: /--force/,
    });
  });

  it('exits with 4 during another import', async () => {
    await assert.rejects(
      withProfileLock(server.pool, () => importRow(VALID_ROW)),
      {code: 4},
    );
  });
});
