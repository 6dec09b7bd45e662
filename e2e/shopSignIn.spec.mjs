import {AppDriver} from './support/AppDriver.mjs';
import {
  getSite,
  getSiteHeading,
  pressSiteButton,
  pressSiteLink,
  SIGNED_IN_TEXT,
  signIn,
} from './support/companySite.mjs';
import {expect, test} from './support/fixtures.mjs';
import {paceClicks} from './support/paceClicks.mjs';
import {recordPageErrors} from './support/pageErrors.mjs';

const signInOnShopTab = async app => {
  await app.launch();
  await app.openTab('Shop');
  await pressSiteLink(app.page, 'Account');
  await signIn(app.page);
};

test('the Shop tab is still signed in after a restart', async ({
  playwright,
  launchOptions,
  baseURL,
  locale,
  pageErrors,
}, testInfo) => {
  // Each call is a new browser process on the same profile directory.
  const runBrowser = async performSteps => {
    const context = await playwright.chromium.launchPersistentContext(
      testInfo.outputPath('profile'),
      {...launchOptions, baseURL, locale},
    );
    recordPageErrors(context, pageErrors);
    await paceClicks(context);
    try {
      await performSteps(new AppDriver(await context.newPage(), locale));
    } finally {
      await context.close();
    }
  };
  await runBrowser(signInOnShopTab);

  await runBrowser(async app => {
    await app.page.goto('/');
    await app.openTab('Shop');

    await expect(getSite(app.page).getByText(SIGNED_IN_TEXT)).toBeVisible();
  });
});

test('Office shares the sign-in of the Shop', async ({app, page}) => {
  await signInOnShopTab(app);

  await app.openTab('Office');

  await expect(getSiteHeading(page, 'Your Office')).toBeVisible();
});

test('account deletion shares the sign-in of the Shop', async ({app, page}) => {
  await signInOnShopTab(app);

  await app.openMoreEntry('Profile management');
  await app.pressRow('Delete account');

  await expect(getSiteHeading(page, 'Delete your account')).toBeVisible();
});

test('Office asks for sign-in after a sign-out', async ({app, page}) => {
  await signInOnShopTab(app);
  await pressSiteButton(page, 'Sign out');
  await getSiteHeading(page, 'The summer range').waitFor();

  await app.openTab('Office');

  await expect(getSiteHeading(page, 'Sign in')).toBeVisible();
});

test('an open Office follows a sign-in on the Shop', async ({app, page}) => {
  await app.launch();
  await app.openTab('Office');
  await getSiteHeading(page, 'Sign in').waitFor();
  await app.openTab('Shop');
  await pressSiteLink(page, 'Account');
  await signIn(page);

  await app.openTab('Office');

  await expect(getSiteHeading(page, 'Your Office')).toBeVisible();
});

test('an open Office follows a sign-out on the Shop', async ({app, page}) => {
  await app.launch();
  await app.openTab('Office');
  await signIn(page);
  await app.openTab('Shop');
  await pressSiteLink(page, 'Account');
  await pressSiteButton(page, 'Sign out');
  await getSiteHeading(page, 'The summer range').waitFor();

  await app.openTab('Office');

  await expect(getSiteHeading(page, 'Sign in')).toBeVisible();
});
