import {acceptConsent} from './screens/notificationScenarios.mjs';
import {expect, test} from './support/fixtures.mjs';

const listDevices = async server => {
  const {rows} = await server.pool.query('SELECT * FROM devices');
  return rows;
};

test('accepting the prompt turns all topics on and quiet hours off', async ({
  app,
  page,
}) => {
  await acceptConsent({app, page}, 'granted');

  await app.openMoreEntry('Notifications');

  for (const name of ['Allow notifications', 'News', 'Events', 'Advice']) {
    await expect(page.getByRole('switch', {name})).toBeChecked();
  }
  await expect(
    page.getByRole('switch', {name: 'Quiet hours'}),
  ).not.toBeChecked();
});

test('a denied permission shows a banner with "Open settings"', async ({
  app,
  page,
}) => {
  await acceptConsent({app, page}, 'denied');

  await app.openMoreEntry('Notifications');

  await expect(
    page.getByRole('alert').getByRole('button', {name: 'Open settings'}),
  ).toBeVisible();
});

test('quiet hours set offline reach the server on reconnection', async ({
  app,
  page,
  server,
}) => {
  await acceptConsent({app, page});
  await app.openMoreEntry('Notifications');
  await app.setAirplaneMode(true);
  await page.getByRole('switch', {name: 'Quiet hours'}).click();
  await app.pressButton('From 22:00');
  await page.getByRole('textbox', {name: 'From'}).fill('21:15');
  await app.pressButton('Done');

  await app.setAirplaneMode(false);

  await expect
    .poll(() => listDevices(server))
    .toMatchObject([
      {
        quiet_enabled: true,
        quiet_start: '21:15:00',
        time_zone: 'Europe/Prague',
      },
    ]);
});

test('the master switch deletes the device from the server', async ({
  app,
  page,
  server,
}) => {
  await acceptConsent({app, page});
  await expect.poll(() => listDevices(server)).toHaveLength(1);
  await app.openMoreEntry('Notifications');

  await page.getByRole('switch', {name: 'Allow notifications'}).click();

  await expect.poll(() => listDevices(server)).toHaveLength(0);
});
