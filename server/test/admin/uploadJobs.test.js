import assert from 'node:assert/strict';
import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {describe, it} from 'node:test';
import noop from 'lodash-es/noop.js';
import {getText, setUpSignedInBrowser} from '../support/backOffice.js';
import {countRows} from '../support/database.js';
import {buildImage} from '../support/factories.js';
import {listMediaEntries} from '../support/mediaDirectory.js';
import {setUpTestServer} from '../support/testServer.js';
import {waitUntil} from '../support/waitUntil.js';

const photo = await buildImage().jpeg().toBuffer();

/** Calls `listener` with each child process that starts during the test. */
const onSpawn = (context, listener) => {
  const handleMessage = ({process: child}) =>
    child.on('spawn', () => listener(child));
  subscribe('child_process', handleMessage);
  context.after(() => unsubscribe('child_process', handleMessage));
};

describe('the job process of an upload', {timeout: 120_000}, () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const uploadPhoto = () =>
    browser.uploadFile('/admin/media', {content: photo});

  it('starts when the previous one has ended', async context => {
    const events = [];
    onSpawn(context, child => {
      events.push('spawn');
      child.on('exit', () => events.push('exit'));
    });

    await Promise.all([uploadPhoto(), uploadPhoto()]);

    assert.deepEqual(events, ['spawn', 'exit', 'spawn', 'exit']);
  });

  it('is reported as out of memory when it is killed', async context => {
    onSpawn(context, child => child.kill('SIGKILL'));

    const page = await uploadPhoto();

    assert.match(
      getText(page, '[data-message]'),
      /more memory than the server allows/,
    );
  });

  it('stores nothing when the upload is cancelled', async context => {
    const request = browser.agent
      .post('/admin/media')
      .set('X-CSRF-Token', browser.csrfToken)
      .attach('file', photo, 'photo.jpg');
    const spawnEvent = new Promise(resolve => onSpawn(context, resolve));
    request.end(noop);
    await spawnEvent;

    request.req.destroy();

    await waitUntil(async () => (await listMediaEntries(server)).length === 0);
    assert.equal(await countRows(server, 'media'), 0);
  });
});
