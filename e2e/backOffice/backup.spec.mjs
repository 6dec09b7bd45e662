import {expect, test} from './fixtures.mjs';

const getOffer = ({page}) => page.getByText('You have unsaved changes');

const readStorage = ({page}) =>
  page.evaluate(() => JSON.stringify(localStorage));

test.beforeEach(async ({backOffice}) => {
  backOffice.page.on('dialog', dialog => dialog.accept());
  await backOffice.openPage('newsletters/new');
  await backOffice.fillFields({Title: 'Harvest', Text: 'An hour of writing'});
});

test('unsaved text is restored after a reload', async ({backOffice}) => {
  await backOffice.page.reload();

  await backOffice.pressButton('Restore changes');

  await expect(backOffice.getField('Text')).toHaveText('An hour of writing');
});

test('a chosen cover is restored after its tab was closed', async ({
  backOffice,
}) => {
  await backOffice.chooseInPicker('Choose image', 'cover-moon-lake');
  const secondTab = await backOffice.openSecondTab();
  await Promise.all([
    backOffice.page.waitForEvent('close'),
    backOffice.page.close({runBeforeUnload: true}),
  ]);
  await secondTab.page.reload();

  await secondTab.pressButton('Restore changes');

  await expect(
    secondTab.page.getByAltText('cover-moon-lake.jpg'),
  ).toBeVisible();
});

test('the text of a rejected form is restored after a reload', async ({
  backOffice,
}) => {
  await backOffice.fillFields({Title: ''});
  await backOffice.saveWith('Save draft');
  await backOffice.page.reload();

  await backOffice.pressButton('Restore changes');

  await expect(backOffice.getField('Text')).toHaveText('An hour of writing');
});

test('restored text conflicts with a save that came after it', async ({
  backOffice,
}) => {
  await backOffice.saveWith('Save draft');
  const concurrentEditor = await backOffice.openSecondTab();
  await backOffice.fillFields({Title: 'Mine'});
  await concurrentEditor.fillFields({Title: 'Theirs'});
  await concurrentEditor.saveWith('Save draft');
  await backOffice.page.reload();
  await backOffice.saveWith('Restore changes');

  await backOffice.pressButton('Save draft');

  await expect(backOffice.alert).toContainText('changed the English text');
});

test('discarded text is not offered again', async ({backOffice}) => {
  await backOffice.page.reload();

  await backOffice.pressButton('Discard');
  await backOffice.page.reload();

  await expect(getOffer(backOffice)).toBeHidden();
});

test('saved text is not offered for the next new item', async ({
  backOffice,
}) => {
  await expect.poll(() => readStorage(backOffice)).toContain('Harvest');
  await backOffice.saveWith('Save draft');

  await backOffice.openPage('newsletters/new');

  await expect(getOffer(backOffice)).toBeHidden();
});

test('signing out removes unsaved text from the browser', async ({
  backOffice,
}) => {
  await expect.poll(() => readStorage(backOffice)).toContain('Harvest');

  await backOffice.pressButton('Sign out');

  await backOffice.page.waitForURL(/sign-in/);
  expect(await readStorage(backOffice)).not.toContain('Harvest');
});

test('erasing a testimonial removes its unsaved text from the browser', async ({
  backOffice,
}) => {
  await backOffice.openItem('testimonials', 'A soft scent');
  await backOffice.fillFields({Name: 'Olivia Quince'});
  await backOffice.page.reload();
  await expect(getOffer(backOffice)).toBeVisible();

  await backOffice.chooseAction('Withdraw consent and erase');
  await backOffice.saveWith('Erase');

  expect(await readStorage(backOffice)).not.toContain('Quince');
});
