import assert from 'node:assert/strict';
import {once} from 'node:events';
import {readdir} from 'node:fs/promises';
import http from 'node:http';
import {text} from 'node:stream/consumers';
import {afterEach, beforeEach, describe, it} from 'node:test';
import noop from 'lodash-es/noop.js';
import {setUpSignedInBrowser} from '../support/backOffice.js';
import {interruptAtTable} from '../support/locks.js';
import {listMediaEntries} from '../support/mediaDirectory.js';
import {setUpTestServer} from '../support/testServer.js';
import {waitUntil} from '../support/waitUntil.js';

const FILE_PART = [
  '--boundary',
  'Content-Disposition: form-data; name="file"; filename="members.csv"',
  '',
  'member_id,display_name,referral_url',
  'AB01,Anna,https://a.example',
  '',
].join('\r\n');

const COMPLETE_BODY = `${FILE_PART}--boundary--\r\n`;

describe('an upload', {timeout: 120_000}, () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  let listener;

  beforeEach(async () => {
    listener = server.app.listen(0);
    await once(listener, 'listening');
  });

  afterEach(() => listener.close().closeAllConnections());

  const startUpload = (path, headers) =>
    http
      .request({
        port: listener.address().port,
        path,
        method: 'POST',
        headers: {
          Cookie: browser.cookie,
          'X-CSRF-Token': browser.csrfToken,
          'Content-Type': 'multipart/form-data; boundary=boundary',
          ...headers,
        },
      })
      .on('error', noop);

  const waitForPartialFile = () =>
    waitUntil(async () => {
      const entries = await readdir(server.config.mediaDirectory, {
        recursive: true,
        withFileTypes: true,
      });
      return entries.some(entry => entry.isFile());
    });

  const assertNothingIsLeft = async () => {
    await waitUntil(async () => (await listMediaEntries(server)).length === 0);
    await server.client.get('/profiles/AB01').expect(404);
  };

  /** Runs `interrupt` while an import waits to write its rows. */
  const interruptImport = interrupt => {
    const request = startUpload('/admin/members/import');
    return interruptAtTable(server.config.databaseUrl, {
      table: 'profiles',
      startOperation: () =>
        once(request.end(COMPLETE_BODY), 'response').catch(noop),
      interruptOperation: () => interrupt(request),
    });
  };

  for (const [path, megabytes] of [
    ['/admin/media', 500],
    ['/admin/members/import', 200],
  ]) {
    it(`to ${path} leaves nothing when the connection drops`, async () => {
      const request = startUpload(path);
      request.write(FILE_PART);
      await waitForPartialFile();

      request.destroy();

      await assertNothingIsLeft();
    });

    it(`to ${path} over ${megabytes} MB is rejected before its content arrives`, async () => {
      const request = startUpload(path, {
        'Content-Length': (megabytes + 1) * 1024 * 1024,
      });
      request.flushHeaders();

      const [response] = await once(request, 'response');

      assert.equal(response.statusCode, 413);
      assert.match(
        await text(response),
        new RegExp(`limit of ${megabytes} MB`),
      );
    });
  }

  it('is not imported when the browser leaves during the import', async () => {
    await interruptImport(request => {
      request.destroy();
      return waitUntil(() =>
        server.logEntries.some(({msg}) => msg === 'request aborted'),
      );
    });

    await assertNothingIsLeft();
  });

  it('is not imported when the database connection drops', async () => {
    const [response] = await interruptImport(() =>
      server.pool.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND cardinality(pg_blocking_pids(pid)) > 0`,
      ),
    );

    assert.equal(response.statusCode, 503);
    await assertNothingIsLeft();
  });
});
