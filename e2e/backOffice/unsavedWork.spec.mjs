import {BackOfficeDriver} from './BackOfficeDriver.mjs';
import {expect, test} from './fixtures.mjs';

const openSecondTab = async office =>
  new BackOfficeDriver(await office.page.context().newPage());

test.beforeEach(async ({office}) => {
  await office.openPage('newsletters/new');
  await office.fillFields({Title: 'Harvest', Text: 'An hour of writing'});
});

test('leaving with unsaved changes asks first', async ({office}) => {
  const dialogTypes = [];
  office.page.on('dialog', dialog => {
    dialogTypes.push(dialog.type());
    return dialog.dismiss();
  });

  await office.page
    .getByRole('link', {name: 'Events'})
    .click({noWaitAfter: true});

  await expect.poll(() => dialogTypes).toEqual(['beforeunload']);
  await expect(office.getField('Text')).toHaveValue('An hour of writing');
});

test('leaving after saving does not ask', async ({office}) => {
  office.page.on('dialog', dialog => dialog.dismiss());
  await office.pressButton('Save draft');
  await expect(office.toast).toHaveText('Draft saved');

  await office.followLink('Events');

  await expect(office.page).toHaveURL('/admin/events');
});

test('a save after the sign-in has expired continues after signing in', async ({
  office,
}) => {
  await office.page.context().clearCookies();

  await office.pressButton('Save draft');
  await office.submitSignIn('mistyped');
  await expect(office.alert).toContainText('password is wrong');
  await office.submitSignIn();

  await expect(office.toast).toHaveText('Draft saved');
  await expect(office.getField('Text')).toHaveValue('An hour of writing');
});

test('a save works after signing in again in another tab', async ({office}) => {
  await office.page.context().clearCookies();
  const secondTab = await openSecondTab(office);
  await secondTab.openPage('events');
  await secondTab.submitSignIn();
  await secondTab.page.waitForURL('/admin/events');

  await office.pressButton('Save draft');

  await expect(office.toast).toHaveText('Draft saved');
});

test('a save without a connection keeps the text', async ({office}) => {
  await office.page.context().setOffline(true);

  await office.pressButton('Save draft');

  await expect(office.alert).toContainText('cannot be reached');
  await expect(office.getField('Text')).toHaveValue('An hour of writing');
});

test('a rejected form focuses the error in its language', async ({office}) => {
  await office.openLanguageTab('Deutsch');
  await office.fillFields({Text: 'Ohne Titel'});
  await office.openLanguageTab('English');

  await office.pressButton('Publish');

  await expect(office.getField('Title')).toBeFocused();
  await expect(office.getField('Title')).toHaveAccessibleDescription(
    'Enter a title.',
  );
  await expect(office.getField('Text')).toHaveValue('Ohne Titel');
});

test('a half-entered time does not publish at once', async ({office}) => {
  await office.getField('Publish on').pressSequentially('0107');

  await office.pressButton('Publish');

  await expect(office.getField('Publish on')).toBeFocused();
  await expect(office.page).toHaveURL('/admin/newsletters/new');
});

test('a colleague’s newer version is replaced only on request', async ({
  office,
}) => {
  await office.pressButton('Save draft');
  await expect(office.toast).toHaveText('Draft saved');
  const colleague = await openSecondTab(office);
  await colleague.page.goto(office.page.url());
  await colleague.fillFields({Text: 'Theirs'});
  await colleague.pressButton('Save draft');
  await expect(colleague.toast).toHaveText('Draft saved');

  await office.fillFields({Text: 'Mine'});
  await office.pressButton('Save draft');
  await office.pressButton('Replace it with mine');

  await expect(office.toast).toHaveText('Draft saved');
  await colleague.page.reload();
  await expect(colleague.getField('Text')).toHaveValue('Mine');
});
