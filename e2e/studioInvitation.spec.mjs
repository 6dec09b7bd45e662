import {compressImage, readCard} from './support/cardImages.mjs';
import {buildSiteUrl, expect, test} from './support/studioFixtures.mjs';

test('three taps from Calendar give an invitation whose code leads a visitor to the registration', async ({
  app,
  browser,
  page,
  studio,
}) => {
  await studio.open({memberId: 'TL48201'});
  await studio.keepCard();
  await page.reload();
  await app.openTab('Calendar');

  await page.getByRole('button', {name: 'Invite'}).first().click();
  await app.pressButton('Preview');
  const png = await studio.saveCard();

  const {link} = await readCard(await compressImage(png));
  const visitorPage = await browser.newPage();
  await visitorPage.goto(link);
  await expect(
    visitorPage.getByRole('heading', {
      name: 'Members’ gathering at the Orangery',
    }),
  ).toBeVisible();
  await expect(visitorPage.getByText('Clara Novak').first()).toBeVisible();
  const registration = visitorPage.waitForResponse(
    buildSiteUrl('/events/members-gathering'),
  );
  await visitorPage.getByRole('link', {name: 'Register'}).click();
  expect((await registration).status()).toBe(200);
  await visitorPage.close();
});
