import {acceptConsent} from '../screens/notificationScenarios.mjs';
import {expect, PHOTO_FILE, test} from './fixtures.mjs';

test.use({locale: 'de-DE'});

const checkNotifyReaders = backOffice =>
  backOffice.getField('Notify readers when published').check();

const NEWSLETTER = {
  name: 'a newsletter',
  germanText: 'Ein Morgen auf der Wiese',
  fillForm: async backOffice => {
    await backOffice.openPage('newsletters/new');
    await backOffice.fillFields({
      Title: 'A morning in the meadow',
      Text: 'Dew.',
    });
    await backOffice.uploadInPicker('Insert image', PHOTO_FILE);
    await backOffice.openLanguageTab('German');
    await backOffice.fillFields({
      Title: 'Ein Morgen auf der Wiese',
      Text: 'Tau.',
    });
    await backOffice.chooseInPicker('Insert image', PHOTO_FILE.name);
    await checkNotifyReaders(backOffice);
  },
  openScreen: () => {},
};

const TESTIMONIAL = {
  name: 'a testimonial',
  germanText: 'Der Duft erinnert mich an Juni.',
  fillForm: async backOffice => {
    await backOffice.openPage('testimonials/new');
    await backOffice.getField('Original language').selectOption('Swedish');
    await backOffice.fillFields({
      'Original text': 'Doften påminner mig om juni.',
      Name: 'Maja Lind',
      Contact: 'maja.lind@example.com',
      'Date of consent': '2026-06-02',
    });
    await backOffice.getField('How it was given').selectOption('Email');
    await backOffice.openLanguageTab('German');
    await backOffice.fillFields({
      Translation: 'Der Duft erinnert mich an Juni.',
    });
    await backOffice.openDropdown('Products');
    await backOffice.getField('Room Mist').check();
    await backOffice.openDropdown('Photos');
    await backOffice.uploadInPicker('Add photo', PHOTO_FILE);
  },
  openScreen: app => app.openTab(app.strings.tabs.testimonials),
};

const EVENT = {
  name: 'an event',
  germanText: 'Picknick unter der Linde',
  fillForm: async backOffice => {
    await backOffice.openPage('events/new');
    await backOffice.pressButton('Add registration link');
    await backOffice.fillFields({
      Title: 'Picknick unter der Linde',
      Starts: new Date(Date.now() + 86_400_000).toISOString().slice(0, 16),
      'Button text': 'Anmelden',
      Link: 'https://example.com/picnic',
    });
    await checkNotifyReaders(backOffice);
  },
  openScreen: app => app.openTab(app.strings.tabs.calendar),
};

const ADVICE = {
  name: 'advice',
  germanText: 'Darf der Tee kalt ziehen?',
  fillForm: async backOffice => {
    await backOffice.openPage('advice/new');
    await backOffice.getField('Original language').selectOption('German');
    await backOffice.fillFields({
      Question: 'Darf der Tee kalt ziehen?',
      Answer: 'Ja.',
    });
    await checkNotifyReaders(backOffice);
  },
  openScreen: app => app.openMoreEntry(app.strings.advice.title),
};

for (const content of [NEWSLETTER, TESTIMONIAL, EVENT, ADVICE]) {
  test(`${content.name} is in the app from publishing until unpublishing`, async ({
    backOffice,
    app,
    page,
  }) => {
    await content.fillForm(backOffice);
    await backOffice.publishItem();
    await app.launch();
    await content.openScreen(app);
    await expect(app.getText(content.germanText)).toBeVisible();

    await backOffice.unpublishItem();
    await page.reload();
    await content.openScreen(app);

    await page
      .getByTestId('content-list')
      .last()
      .getByRole('button')
      .first()
      .waitFor();
    await expect(app.getText(content.germanText)).toBeHidden();
  });
}

for (const content of [NEWSLETTER, EVENT, ADVICE]) {
  test(`${content.name} is among a device's notifications until unpublishing`, async ({
    backOffice,
    device,
  }) => {
    await content.fillForm(backOffice);
    await backOffice.publishItem();
    expect(await device.fetchNotificationTitles()).toEqual([
      content.germanText,
    ]);

    await backOffice.unpublishItem();

    expect(await device.fetchNotificationTitles()).toEqual([]);
  });
}

test('an uploaded photo appears in the article in the app', async ({
  backOffice,
  app,
  page,
}) => {
  await NEWSLETTER.fillForm(backOffice);
  await backOffice.publishItem();
  await backOffice.openLanguageTab('English');
  const photoPath = await backOffice.preview.locator('img').getAttribute('src');

  await app.launch();
  await app.pressRow(NEWSLETTER.germanText);

  await expect(page.locator(`img[src$="${photoPath}"]`)).toHaveJSProperty(
    'naturalWidth',
    800,
  );
});

test('a new product is a testimonial filter in the app', async ({
  backOffice,
  app,
  page,
}) => {
  await backOffice.openPage('products/new');
  await backOffice.fillFields({Name: 'Bath Salt', 'Shop path': '/p/bath-salt'});
  await backOffice.uploadInPicker('Choose image', PHOTO_FILE);
  await backOffice.pressButton('Save product');
  await expect(backOffice.toast).toHaveText('Product saved');

  await app.launch();
  await TESTIMONIAL.openScreen(app);

  await expect(page.getByRole('checkbox', {name: 'Bath Salt'})).toBeVisible();
});

test('a phone that gave consent displays the newsletter’s notification', async ({
  backOffice,
  app,
  page,
}) => {
  const registration = page.waitForResponse('**/devices/*/prefs');
  await acceptConsent({app, page});
  await registration;
  await NEWSLETTER.fillForm(backOffice);
  await backOffice.publishItem();

  await page.evaluate(() => window.phone.backgroundFetch.runScheduledTask());

  expect(
    await page.evaluate(
      () => window.phone.localNotifications.displayedNotifications,
    ),
  ).toMatchObject([{title: NEWSLETTER.germanText}]);
});
