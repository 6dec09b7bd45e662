import {BackOfficeDriver} from './BackOfficeDriver.mjs';
import {expect, test} from './fixtures.mjs';

const openSecondTab = async backOffice =>
  new BackOfficeDriver(await backOffice.page.context().newPage());

test.beforeEach(async ({backOffice}) => {
  await backOffice.openPage('newsletters/new');
  await backOffice.fillFields({Title: 'Harvest', Text: 'An hour of writing'});
});

test('leaving with unsaved changes asks first', async ({backOffice}) => {
  const dialogTypes = [];
  backOffice.page.on('dialog', dialog => {
    dialogTypes.push(dialog.type());
    return dialog.dismiss();
  });

  await backOffice.page
    .getByRole('link', {name: 'Events'})
    .click({noWaitAfter: true});

  await expect.poll(() => dialogTypes).toEqual(['beforeunload']);
  await expect(backOffice.getField('Text')).toHaveValue('An hour of writing');
});

test('leaving after saving does not ask', async ({backOffice}) => {
  backOffice.page.on('dialog', dialog => dialog.dismiss());
  await backOffice.pressButton('Save draft');
  await expect(backOffice.toast).toHaveText('Draft saved');

  await backOffice.followLink('Events');

  await expect(backOffice.page).toHaveURL('/admin/events');
});

test('a save after the sign-in has expired continues after signing in', async ({
  backOffice,
}) => {
  await backOffice.page.context().clearCookies();

  await backOffice.pressButton('Save draft');
  await backOffice.submitSignIn('mistyped');
  await expect(backOffice.alert).toContainText('password is wrong');
  await backOffice.submitSignIn();

  await expect(backOffice.toast).toHaveText('Draft saved');
  await expect(backOffice.getField('Text')).toHaveValue('An hour of writing');
});

test('a save works after signing in again in another tab', async ({
  backOffice,
}) => {
  await backOffice.page.context().clearCookies();
  const secondTab = await openSecondTab(backOffice);
  await secondTab.openPage('events');
  await secondTab.submitSignIn();
  await secondTab.page.waitForURL('/admin/events');

  await backOffice.pressButton('Save draft');

  await expect(backOffice.toast).toHaveText('Draft saved');
});

test('a save without a connection keeps the text', async ({backOffice}) => {
  await backOffice.page.context().setOffline(true);

  await backOffice.pressButton('Save draft');

  await expect(backOffice.alert).toContainText('cannot be reached');
  await expect(backOffice.getField('Text')).toHaveValue('An hour of writing');
});

test('a rejected form focuses the error in its language', async ({
  backOffice,
}) => {
  await backOffice.openLanguageTab('Deutsch');
  await backOffice.fillFields({Text: 'Ohne Titel'});
  await backOffice.openLanguageTab('English');

  await backOffice.pressButton('Publish');

  await expect(backOffice.getField('Title')).toBeFocused();
  await expect(backOffice.getField('Title')).toHaveAccessibleDescription(
    'Enter a title.',
  );
  await expect(backOffice.getField('Text')).toHaveValue('Ohne Titel');
});

test('a half-entered time does not publish at once', async ({backOffice}) => {
  await backOffice.getField('Publish on').pressSequentially('0107');

  await backOffice.pressButton('Publish');

  await expect(backOffice.getField('Publish on')).toBeFocused();
  await expect(backOffice.page).toHaveURL('/admin/newsletters/new');
});

test('a colleague’s newer version is replaced only on request', async ({
  backOffice,
}) => {
  await backOffice.pressButton('Save draft');
  await expect(backOffice.toast).toHaveText('Draft saved');
  const colleague = await openSecondTab(backOffice);
  await colleague.page.goto(backOffice.page.url());
  await colleague.fillFields({Text: 'Theirs'});
  await colleague.pressButton('Save draft');
  await expect(colleague.toast).toHaveText('Draft saved');

  await backOffice.fillFields({Text: 'Mine'});
  await backOffice.pressButton('Save draft');
  await backOffice.pressButton('Replace it with mine');

  await expect(backOffice.toast).toHaveText('Draft saved');
  await colleague.page.reload();
  await expect(colleague.getField('Text')).toHaveValue('Mine');
});
