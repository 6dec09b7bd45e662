import {expect, test} from './fixtures.mjs';
import {createInvitation, switchAccount} from './teamSteps.mjs';

test('an invited translator joins through the copied link', async ({
  backOffice,
}) => {
  const {page} = backOffice;
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await createInvitation(backOffice);
  await backOffice.followLink('Done');
  await backOffice.pressButton('Copy link');
  await expect(backOffice.dialog).toContainText('Link copied');

  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await backOffice.fillFields({
    'New password': 'linden in the morning',
    'Repeat new password': 'linden in the morning',
  });
  await backOffice.pressButton('Save and sign in');

  await expect(page.getByTitle('Your account')).toHaveText(
    'Translator ola@example.com',
  );
});

test('a sidebar group is collapsed until it is opened', async ({
  backOffice,
}) => {
  const link = backOffice.page.getByRole('link', {
    name: 'Members',
    exact: true,
  });
  await expect(link).toBeHidden();

  await backOffice.page.getByText('Library', {exact: true}).click();

  await expect(link).toBeVisible();
});

test('an administrator’s claim terms reach the API', async ({
  backOffice,
  request,
}) => {
  await switchAccount(backOffice, 'administrator');
  await backOffice.openPage('claim-terms');
  await backOffice.followLink('German');

  await backOffice.fillFields({'Terms, one on each line': 'Wundertee*'});
  await backOffice.pressButton('Save terms');

  await expect(backOffice.toast).toHaveText('Claim terms saved');
  const response = await request.get('/claim-terms?lang=de');
  expect(await response.json()).toEqual({items: ['Wundertee*']});
});
