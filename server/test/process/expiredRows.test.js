import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {deleteExpiredRows} from '../../src/expiredRows.js';
import {createBrowser, setUpSignedInBrowser} from '../support/backOffice.js';
import {countRows} from '../support/database.js';
import {fetchNotificationTitles, registerDevice} from '../support/devices.js';
import {setUpTestServer} from '../support/testServer.js';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

describe('the deletion of expired rows', () => {
  const server = setUpTestServer();
  setUpSignedInBrowser(server);

  for (const [dayCount, expectedCount] of [
    [179, 1],
    [181, 0],
  ]) {
    it(`leaves ${expectedCount} device after ${dayCount} days without contact`, async () => {
      await registerDevice(server);
      server.clock.advanceTime(dayCount * DAY_MS);

      await deleteExpiredRows(server);

      assert.equal(await countRows(server, 'devices'), expectedCount);
    });
  }

  it('keeps a device that only fetches its notifications', async () => {
    await registerDevice(server);
    server.clock.advanceTime(100 * DAY_MS);
    await fetchNotificationTitles(server);
    server.clock.advanceTime(100 * DAY_MS);

    await deleteExpiredRows(server);

    assert.equal(await countRows(server, 'devices'), 1);
  });

  it('deletes more devices than one batch holds', async () => {
    await server.pool.query(
      `INSERT INTO devices
         (id, lang, time_zone, quiet_enabled, quiet_start, quiet_end, subscriptions, last_contact_at)
       SELECT number, 'en', 'UTC', false, '22:00', '07:00', '{}', '2026-01-01'
       FROM generate_series(1, 10001) number`,
    );

    await deleteExpiredRows(server);

    assert.equal(await countRows(server, 'devices'), 0);
  });

  for (const [hourCount, expectedCount] of [
    [11, 1],
    [13, 0],
  ]) {
    it(`leaves ${expectedCount} session after ${hourCount} idle hours`, async () => {
      // Sessions take their expiry from the real time.
      server.clock.setTime(Date.now() + hourCount * HOUR_MS);

      await deleteExpiredRows(server);

      assert.equal(await countRows(server, 'editor_sessions'), expectedCount);
    });
  }

  it('deletes the client address of a failed sign-in', async () => {
    await createBrowser(server.app).signIn({password: 'wrong'});
    server.clock.advanceTime(DAY_MS);

    await deleteExpiredRows(server);

    assert.equal(await countRows(server, 'sign_in_attempts'), 0);
  });
});
