import {expect, test} from './fixtures.mjs';

test.describe('the newsletter editor', () => {
  test.beforeEach(({office}) => office.openPage('newsletters/new'));

  for (const [button, text, expectedText] of [
    ['Bold', 'pale wing ', '**pale wing** '],
    ['Heading', '## Harvest', 'Harvest'],
    ['Bulleted list', 'tea\nhoney', '- tea\n- honey'],
    ['Link', 'shop', '[shop](https://)'],
    ['Divider', 'Dusk', 'Dusk\n\n---\n\n'],
  ]) {
    test(`applies ${button} to the selection`, async ({office}) => {
      await office.fillFields({Text: text});
      await office.getField('Text').selectText();

      await office.pressButton(button);

      await expect(office.getField('Text')).toHaveValue(expectedText);
    });
  }

  test('previews an inserted video', async ({office}) => {
    await office.chooseInPicker('Insert video', '.mp4');

    await expect(office.preview.locator('video')).toBeVisible();
  });

  test('previews the language of the open tab', async ({office}) => {
    await office.fillFields({Title: 'Harvest'});
    await office.pressButton('19 more');
    await office.openLanguageTab('Svenska');

    await office.fillFields({Title: 'Skörd'});

    await expect(office.preview.getByRole('heading')).toHaveText('Skörd');
  });

  test('removes a language after confirmation', async ({office}) => {
    await office.fillFields({Title: 'Harvest', Text: 'Dew.'});

    await office.pressButton('Remove this language');
    await office.pressButton('Remove');

    await expect(office.page.getByText('0 of 25 languages')).toBeVisible();
  });

  test('schedules when the time is in the future', async ({office}) => {
    await office.fillFields({
      Title: 'Harvest',
      Text: 'Dew.',
      'Publish on': '2090-06-08T09:00',
    });
    await office.getField('Time zone').selectOption('Europe/Lisbon');

    await office.pressButton('Schedule');

    await expect(office.toast).toHaveText(
      'Scheduled for 8 Jun 2090, 09:00 (Europe/Lisbon)',
    );
  });

  test('keeps the caret when saving with the keyboard', async ({office}) => {
    const {keyboard} = office.page;
    await office.fillFields({Title: 'Harvest', Text: 'Dew.'});
    await keyboard.press('ArrowLeft');

    await keyboard.press('ControlOrMeta+s');
    await expect(office.toast).toHaveText('Draft saved');
    await keyboard.type('drops');

    await expect(office.getField('Text')).toHaveValue('Dewdrops.');
  });
});

test('a testimonial keeps the chosen order of its photos', async ({office}) => {
  await office.openPage('testimonials/new');
  await office.fillFields({'Original text': 'Lovely'});
  await office.chooseInPicker('Add photo', 'cover-moon-lake');
  await office.chooseInPicker('Add photo', 'cover-tea-table');

  await office.pressButton('Move photo forward');
  await office.publishItem();

  await expect(
    office.page.getByRole('group', {name: 'Photos'}).getByRole('img').first(),
  ).toHaveAccessibleName('cover-tea-table.jpg');
});

test('deleting from a filtered list returns to that list', async ({office}) => {
  await office.followLink('Drafts');

  await office.page.getByLabel('Actions for').first().click();
  await office.followLink('Delete');
  await office.pressButton('Delete');

  await expect(office.toast).toHaveText('The newsletter was removed');
  await expect(office.page).toHaveURL('/admin/newsletters?state=draft');
});
