import {acceptConsent} from '../screens/notificationScenarios.mjs';
import {expect, PHOTO_FILE, test} from './fixtures.mjs';

test.use({locale: 'de-DE'});

const tickNotifyReaders = office =>
  office.getField('Notify readers when published').check();

const NEWSLETTER = {
  name: 'a newsletter',
  germanText: 'Ein Morgen auf der Wiese',
  fillForm: async office => {
    await office.openPage('newsletters/new');
    await office.fillFields({Title: 'A morning in the meadow', Text: 'Dew.'});
    await office.uploadInPicker('Insert image', PHOTO_FILE);
    await office.openLanguageTab('Deutsch');
    await office.fillFields({Title: 'Ein Morgen auf der Wiese', Text: 'Tau.'});
    await office.chooseInPicker('Insert image', PHOTO_FILE.name);
    await tickNotifyReaders(office);
  },
  openScreen: () => {},
};

const TESTIMONIAL = {
  name: 'a testimonial',
  germanText: 'Der Duft erinnert mich an Juni.',
  fillForm: async office => {
    await office.openPage('testimonials/new');
    await office.getField('Original language').selectOption('Swedish');
    await office.fillFields({'Original text': 'Doften påminner mig om juni.'});
    await office.openLanguageTab('Deutsch');
    await office.fillFields({Translation: 'Der Duft erinnert mich an Juni.'});
    await office.getField('Room Mist').check();
    await office.uploadInPicker('Add photo', PHOTO_FILE);
  },
  openScreen: app => app.openTab(app.strings.tabs.testimonials),
};

const EVENT = {
  name: 'an event',
  germanText: 'Picknick unter der Linde',
  fillForm: async office => {
    await office.openPage('events/new');
    await office.pressButton('Add registration link');
    await office.fillFields({
      Title: 'Picknick unter der Linde',
      Starts: new Date(Date.now() + 86_400_000).toISOString().slice(0, 16),
      'Button text': 'Anmelden',
      Link: 'https://example.com/picnic',
    });
    await tickNotifyReaders(office);
  },
  openScreen: app => app.openTab(app.strings.tabs.calendar),
};

const ADVICE = {
  name: 'advice',
  germanText: 'Darf der Tee kalt ziehen?',
  fillForm: async office => {
    await office.openPage('advice/new');
    await office.openLanguageTab('Deutsch');
    await office.fillFields({
      Question: 'Darf der Tee kalt ziehen?',
      Answer: 'Ja.',
    });
    await tickNotifyReaders(office);
  },
  openScreen: app => app.openMoreEntry(app.strings.advice.title),
};

for (const content of [NEWSLETTER, TESTIMONIAL, EVENT, ADVICE]) {
  test(`${content.name} is in the app from publishing until unpublishing`, async ({
    office,
    app,
    page,
  }) => {
    await content.fillForm(office);
    await office.publishItem();
    await app.launch();
    await content.openScreen(app);
    await expect(app.getText(content.germanText)).toBeVisible();

    await office.unpublishItem();
    await page.reload();
    await content.openScreen(app);

    await page.getByTestId('content-list').last().waitFor();
    await expect(app.getText(content.germanText)).toBeHidden();
  });
}

for (const content of [NEWSLETTER, EVENT, ADVICE]) {
  test(`${content.name} is among a device's notifications until unpublishing`, async ({
    office,
    device,
  }) => {
    await content.fillForm(office);
    await office.publishItem();
    expect(await device.fetchNotificationTitles()).toEqual([
      content.germanText,
    ]);

    await office.unpublishItem();

    expect(await device.fetchNotificationTitles()).toEqual([]);
  });
}

test('an uploaded photo appears in the article in the app', async ({
  office,
  app,
  page,
}) => {
  await NEWSLETTER.fillForm(office);
  await office.publishItem();
  const photoPath = await office.preview.locator('img').getAttribute('src');

  await app.launch();
  await app.pressRow(NEWSLETTER.germanText);

  await expect(page.locator(`img[src$="${photoPath}"]`)).toHaveJSProperty(
    'naturalWidth',
    800,
  );
});

test('a new product is a testimonial filter in the app', async ({
  office,
  app,
  page,
}) => {
  await office.openPage('products/new');
  await office.fillFields({Name: 'Bath Salt', 'Shop path': '/p/bath-salt'});
  await office.uploadInPicker('Choose image', PHOTO_FILE);
  await office.pressButton('Save product');
  await expect(office.toast).toHaveText('Product saved');

  await app.launch();
  await TESTIMONIAL.openScreen(app);

  await expect(page.getByRole('checkbox', {name: 'Bath Salt'})).toBeVisible();
});

test('a phone that gave consent displays the newsletter’s notification', async ({
  office,
  app,
  page,
}) => {
  const registration = page.waitForResponse('**/devices/*/prefs');
  await acceptConsent({app, page});
  await registration;
  await NEWSLETTER.fillForm(office);
  await office.publishItem();

  await page.evaluate(() => window.phone.backgroundFetch.runScheduledTask());

  expect(
    await page.evaluate(
      () => window.phone.localNotifications.displayedNotifications,
    ),
  ).toMatchObject([{title: NEWSLETTER.germanText}]);
});
