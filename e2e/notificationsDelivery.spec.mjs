// The preview runs the production PushService; only the operating system is faked.
import {createNewsletter} from '../server/test/support/factories.js';
import {acceptConsent} from './screens/notificationScenarios.mjs';
import {fetchItems} from './support/fetchItems.mjs';
import {expect, test} from './support/fixtures.mjs';

test.use({locale: 'de-DE'});

const registerPhone = async ({app, page}) => {
  await Promise.all([
    page.waitForResponse('**/devices/*/prefs'),
    acceptConsent({app, page}),
  ]);
};

/** Resolves to the notifications displayed since the page was loaded. */
const runBackgroundFetch = async page => {
  await page.waitForFunction(() => window.phone.backgroundFetch.isScheduled);
  return page.evaluate(async () => {
    await window.phone.backgroundFetch.runScheduledTask();
    return window.phone.localNotifications.displayedNotifications;
  });
};

test.beforeEach(async ({app, page, server}) => {
  await registerPhone({app, page});
  await createNewsletter(server, {
    notifyReaders: true,
    versions: [
      {lang: 'en', title: 'Honey is back'},
      {
        lang: 'de',
        title: 'Der Honig ist zurück',
        excerpt: 'Frisch aus dem Tal.',
        bodyMarkdown: 'Die Bienen waren fleißig.',
      },
    ],
  });
});

test("a published newsletter is displayed once, in the device's language", async ({
  page,
}) => {
  const afterFirstFetch = await runBackgroundFetch(page);
  const afterSecondFetch = await runBackgroundFetch(page);

  expect(afterFirstFetch).toMatchObject([
    {title: 'Der Honig ist zurück', body: 'Frisch aus dem Tal.'},
  ]);
  expect(afterSecondFetch).toEqual(afterFirstFetch);
});

test('a restart replays nothing', async ({page}) => {
  await runBackgroundFetch(page);

  await page.reload();

  expect(await runBackgroundFetch(page)).toEqual([]);
});

test('a language change replays nothing', async ({app, page}) => {
  await runBackgroundFetch(page);

  await app.openMoreEntry(app.strings.language.title);
  await page.getByRole('radio', {name: /^English/}).click();

  expect(await runBackgroundFetch(page)).toHaveLength(1);
});

test('a language change delivers nothing that was published before it', async ({
  app,
  page,
  server,
}) => {
  await createNewsletter(server, {
    notifyReaders: true,
    versions: [{lang: 'en', title: 'Only in English'}],
  });

  await app.openMoreEntry(app.strings.language.title);
  await page.getByRole('radio', {name: /^English/}).click();

  expect(await runBackgroundFetch(page)).toEqual([]);
});

test('a phone whose time zone is GMT+01:00 stays registered', async ({
  app,
  page,
}) => {
  // No browser reports such a name, so the test replaces it at its source.
  await page.evaluate(() => {
    Intl.DateTimeFormat.prototype.resolvedOptions = () => ({
      timeZone: 'GMT+01:00',
    });
  });
  const prefsResponse = page.waitForResponse('**/devices/*/prefs');

  await app.returnToForeground();

  expect((await prefsResponse).status()).toBe(204);
});

test('a reinstallation replays nothing', async ({app, page}) => {
  await runBackgroundFetch(page);
  await page.addInitScript(() => {
    const {deviceId} = localStorage;
    localStorage.clear();
    localStorage.deviceId = deviceId;
  });

  await registerPhone({app, page});

  expect(await runBackgroundFetch(page)).toEqual([]);
});

test.describe('in the panel beside the phone', () => {
  test.use({viewport: {width: 1200, height: 900}, isMobile: false});

  test('a tap on a fetched notification opens its article', async ({
    app,
    page,
  }) => {
    await app.pressButton('Run background fetch');

    await page
      .getByRole('complementary')
      .getByText('Der Honig ist zurück')
      .click();

    await expect(app.getText('Die Bienen waren fleißig.')).toBeVisible();
  });

  test('a tap on the sample event opens that event', async ({
    app,
    page,
    server,
  }) => {
    const [event] = await fetchItems(server, '/events?lang=de');
    await app.pressButton('Add a sample: events');

    await app.pressButton(event.title);

    await expect(page.getByRole('heading', {name: event.title})).toBeVisible();
  });
});
