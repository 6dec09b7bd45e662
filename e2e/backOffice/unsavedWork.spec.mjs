import {expect, test} from './fixtures.mjs';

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
  await expect(backOffice.getField('Text')).toHaveText('An hour of writing');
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
  await expect(backOffice.getField('Text')).toHaveText('An hour of writing');
});

test('a save works after signing in again in another tab', async ({
  backOffice,
}) => {
  await backOffice.page.context().clearCookies();
  const secondTab = await backOffice.openSecondTab();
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
  await expect(backOffice.getField('Text')).toHaveText('An hour of writing');
});

test('a rejected form focuses the error in its language', async ({
  backOffice,
}) => {
  await backOffice.openLanguageTab('German');
  await backOffice.fillFields({Topic: 'a'.repeat(41)});
  await backOffice.openLanguageTab('English');

  await backOffice.pressButton('Publish');

  await expect(backOffice.getField('Topic')).toBeFocused();
  await expect(backOffice.getField('Topic')).toHaveAccessibleDescription(
    /at most 40 characters/,
  );
});

test('a half-entered time does not publish at once', async ({backOffice}) => {
  await backOffice.getField('Publish on').pressSequentially('0107');

  await backOffice.pressButton('Publish');

  await expect(backOffice.getField('Publish on')).toBeFocused();
  await expect(backOffice.page).toHaveURL('/admin/newsletters/new');
});

test('Enter in a field does not change a published item', async ({
  backOffice,
}) => {
  await backOffice.publishItem();
  await backOffice.fillFields({Title: 'Half a ti'});

  await backOffice.getField('Title').press('Enter');

  // A submitted form is inert at once, and its replacement is saved.
  await expect(
    backOffice.page.locator('[data-record-form="unsaved"]:not([inert])'),
  ).toBeVisible();
});

test.describe('a save without a response', () => {
  test.beforeEach(async ({backOffice}) => {
    const {page} = backOffice;
    await page.clock.install();
    await page.route('/admin/newsletters/new', () => {}, {times: 1});
    await backOffice.pressButton('Save draft');
  });

  test('shows progress', async ({backOffice}) => {
    await expect(backOffice.page.getByText('Saving…')).toBeVisible();
  });

  test('can be retried after its timeout', async ({backOffice}) => {
    await backOffice.page.getByText('Saving…').waitFor();
    await backOffice.page.clock.fastForward(30_000);
    await expect(backOffice.alert).toContainText('did not respond in time');

    await backOffice.pressButton('Retry');

    await expect(backOffice.toast).toHaveText('Draft saved');
  });
});

test('Retry after a lost response publishes one article', async ({
  backOffice,
  request,
}) => {
  await backOffice.fillFields({Title: 'Quince jam'});
  await backOffice.pressButton('Publish');
  await backOffice.dialog.waitFor();
  await backOffice.page.route(
    '/admin/newsletters/new',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await backOffice.dialog.getByRole('button', {name: 'Publish'}).click();

  await backOffice.saveWith('Retry');

  const response = await request.get('/newsletters?lang=en&q=quince+jam');
  expect((await response.json()).items).toHaveLength(1);
});

test('a concurrent editor’s text is replaced only on request', async ({
  backOffice,
}) => {
  await backOffice.saveWith('Save draft');
  const concurrentEditor = await backOffice.openSecondTab();
  await concurrentEditor.fillFields({Text: 'Theirs'});
  await concurrentEditor.saveWith('Save draft');

  await backOffice.fillFields({Text: 'Mine'});
  await backOffice.saveWith('Save draft');
  await backOffice.getField('Keep mine').check();
  await backOffice.saveWith('Save draft with this choice');

  await concurrentEditor.page.reload();
  await expect(concurrentEditor.getField('Text')).toHaveText('Mine');
});
