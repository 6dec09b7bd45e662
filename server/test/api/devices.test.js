import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {countRows} from '../support/database.js';
import {
  DEVICE_PATH,
  fetchNotificationTitles,
  NOTIFICATIONS_PATH,
  putDevicePrefs,
  registerDevice,
} from '../support/devices.js';
import {assertProblem} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('device registration', () => {
  const server = setUpTestServer();

  it('responds with 404 for the notifications of an unknown device', async () => {
    const response = await server.client.get(NOTIFICATIONS_PATH);

    assertProblem(response, {status: 404, code: 'device_not_found'});
  });

  it('registers a device', async () => {
    await registerDevice(server);

    assert.deepEqual(await fetchNotificationTitles(server), []);
  });

  it('stores nothing without consent', async () => {
    await registerDevice(server, {consent: false});

    assert.equal(await countRows(server, 'devices'), 0);
  });

  it('deletes a device that withdraws its consent', async () => {
    await registerDevice(server);

    await registerDevice(server, {consent: false});

    assert.equal(await countRows(server, 'devices'), 0);
  });

  it('accepts simultaneous registrations of one device', async () => {
    const responses = await Promise.all([
      putDevicePrefs(server),
      putDevicePrefs(server),
    ]);

    assert.deepEqual(
      responses.map(({status}) => status),
      [204, 204],
    );
  });

  it('deletes only the named device', async () => {
    await registerDevice(server, {}, '/devices/phone-0001');
    await registerDevice(server, {}, '/devices/phone-0002');

    await server.client.delete('/devices/phone-0001').expect(204);

    const {rows} = await server.pool.query('SELECT id FROM devices');
    assert.deepEqual(rows, [{id: 'phone-0002'}]);
  });

  it('responds with 204 to the deletion of an unknown device', async () => {
    const response = await server.client.delete(DEVICE_PATH);

    assert.equal(response.status, 204);
  });

  it("forbids caching of a device's notifications", async () => {
    await registerDevice(server);

    const response = await server.client.get(NOTIFICATIONS_PATH);

    assert.equal(response.headers['cache-control'], 'no-store');
  });

  it('keeps the device ID of a registration and a deletion out of the log', async () => {
    await registerDevice(server, {}, '/devices/private01');
    await putDevicePrefs(server, {lang: 'xx'}, '/devices/private01');
    await server.client.delete('/devices/private01');

    assert.equal(server.logEntries.length, 3);
    assert.doesNotMatch(JSON.stringify(server.logEntries), /private01/);
  });

  for (const [platform, deviceId] of [
    ['iOS', 'D009DAE7-070D-479F-BFD3-50BDD088BFC9'],
    ['Android', '4f1c09be72d3a586'],
  ]) {
    it(`accepts a device ID in the format of ${platform}`, async () => {
      const response = await putDevicePrefs(server, {}, `/devices/${deviceId}`);

      assert.equal(response.status, 204);
    });
  }

  for (const [overrides, detail] of [
    [{quietStart: '07:00', quietEnd: '07:00'}, /must differ/],
    [{quietStart: '24:00'}, /quietStart/],
    [{quietEnd: '7:00'}, /quietEnd/],
    [{timeZone: 'Europe/Atlantis'}, /IANA time zone/],
    [{timeZone: ''}, /IANA time zone/],
    [{timeZone: 'GMT+25:00'}, /IANA time zone/],
    [{lang: 'ja'}, /lang/],
    [{topics: {offers: true}}, /topics/],
    [{consent: null}, /consent/],
  ]) {
    it(`rejects ${JSON.stringify(overrides)}`, async () => {
      const response = await putDevicePrefs(server, overrides);

      assertProblem(response, {status: 400, code: 'invalid_request', detail});
    });
  }
});
