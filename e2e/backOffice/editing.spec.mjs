import {expect, test} from './fixtures.mjs';

test.describe('the newsletter editor', () => {
  test.beforeEach(({backOffice}) => backOffice.openPage('newsletters/new'));

  test('previews an inserted video', async ({backOffice}) => {
    await backOffice.getField('Text').click();

    await backOffice.chooseInPicker('Insert video', '.mp4');

    await expect(backOffice.preview.locator('video')).toBeVisible();
  });

  test('previews the original language', async ({backOffice}) => {
    await backOffice.fillFields({Title: 'Harvest'});
    await backOffice.getField('Original language').selectOption('Swedish');

    await backOffice.fillFields({Title: 'Skörd'});

    await expect(backOffice.preview.getByRole('heading')).toHaveText('Skörd');
  });

  test('schedules when the time is in the future', async ({backOffice}) => {
    await backOffice.fillFields({
      Title: 'Harvest',
      Text: 'Dew.',
      'Publish on': '2090-06-08T09:00',
    });
    await backOffice.getField('Time zone').selectOption('Europe/Lisbon');

    await backOffice.pressAndConfirm('Schedule');

    await expect(backOffice.toast).toHaveText(
      'Scheduled for 8 Jun 2090, 09:00 (Europe/Lisbon)',
    );
  });

  test('keeps the caret when saving with the keyboard', async ({
    backOffice,
  }) => {
    const {keyboard} = backOffice.page;
    await backOffice.fillFields({Title: 'Harvest', Text: 'Dew.'});
    await keyboard.press('ArrowLeft');

    await keyboard.press('ControlOrMeta+s');
    await expect(backOffice.toast).toHaveText('Draft saved');
    await keyboard.type('drops');

    await expect(backOffice.getField('Text')).toHaveText('Dewdrops.');
  });
});

test('a testimonial keeps the chosen order of its photos', async ({
  backOffice,
}) => {
  await backOffice.openPage('testimonials/new');
  await backOffice.fillFields({'Original text': 'Lovely'});
  await backOffice.openDropdown('Photos');
  await backOffice.chooseInPicker('Add photo', 'cover-moon-lake');
  await backOffice.chooseInPicker('Add photo', 'cover-tea-table');

  await backOffice.pressButton('Move photo forward');
  await backOffice.saveWith('Save draft');

  await expect(
    backOffice.page
      .getByRole('group', {name: 'Photos'})
      .getByRole('img')
      .first(),
  ).toHaveAccessibleName('cover-tea-table.jpg');
});

test('a half-entered date of consent is pointed out from a translation', async ({
  backOffice,
}) => {
  await backOffice.openPage('testimonials/new');
  await backOffice.getField('Date of consent').pressSequentially('0107');
  await backOffice.openLanguageTab('German');

  await backOffice.pressButton('Save draft');

  await expect(backOffice.getField('Date of consent')).toBeFocused();
});

test('an event keeps its other link when one is removed', async ({
  backOffice,
}) => {
  await backOffice.openItem('events', 'Orangery');

  await backOffice.page
    .getByRole('button', {name: 'Remove registration link'})
    .first()
    .click();
  await backOffice.saveWith('Save changes');

  await expect(backOffice.getField('Button text')).toHaveValue('Guest ticket');
});

test('deleting from a filtered list returns to that list', async ({
  backOffice,
}) => {
  await backOffice.followLink('Drafts');

  await backOffice.page.getByLabel('Actions for').first().click();
  await backOffice.followLink('Delete');
  await backOffice.pressButton('Delete');

  await expect(backOffice.toast).toHaveText('The newsletter was removed');
  await expect(backOffice.page).toHaveURL('/admin/newsletters?state=draft');
});

test('a concurrent editor’s product is replaced only on request', async ({
  backOffice,
}) => {
  await backOffice.openItem('products', 'Room Mist');
  const concurrentEditor = await backOffice.openSecondTab();
  await concurrentEditor.fillFields({Name: 'Their Mist'});
  await concurrentEditor.saveWith('Save product');

  await backOffice.fillFields({Name: 'My Mist'});
  await backOffice.saveWith('Save product');
  await backOffice.saveWith('Replace it with mine');

  await expect(
    backOffice.page.getByRole('link', {name: 'My Mist'}),
  ).toBeVisible();
});

test('an error at the bottom edge of the window is scrolled into view', async ({
  backOffice,
}) => {
  await backOffice.openPage('events/new');
  await backOffice.fillFields({Starts: '2099-03-05T18:00', Title: 'Tasting'});
  await backOffice.pressButton('Add registration link');
  await backOffice.fillFields({'Button text': 'Register', Link: 'soon'});

  await backOffice.saveWith('Save draft');

  await expect(backOffice.page.getByText('Enter a full link')).toBeInViewport({
    ratio: 1,
  });
});

test('cancelling a confirmation returns the focus to its button', async ({
  backOffice,
}) => {
  await backOffice.openItem('newsletters', 'A tasting for six');
  const button = backOffice.page
    .getByRole('main')
    .getByRole('button', {name: 'Publish'});
  await button.press('Enter');

  await backOffice.dialog.press('Escape');

  await expect(button).toBeFocused();
});
