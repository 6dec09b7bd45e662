import {
  getSiteHeading,
  openCheckout,
  pressSiteLink,
  signIn,
} from '../support/companySite.mjs';
import {respondNever} from '../support/routeHandlers.mjs';

const waitForSitePage = async ({page, strings}, heading) => {
  await getSiteHeading(page, heading).waitFor();
  await page
    .getByRole('progressbar', {name: strings.web.loadingPage, exact: true})
    .waitFor({state: 'hidden'});
};

const openWebTab = async (app, key) => {
  await app.launch();
  await app.openTab(app.strings.tabs[key]);
};

const openProfileManagement = async app => {
  await app.launch();
  await app.openMoreEntry(app.strings.more.profileManagement);
};

const openAccountPage = async (app, detail) => {
  await openProfileManagement(app);
  await app.pressRow(detail);
};

export const WEB_SCENARIOS = {
  shop: async ({app}) => {
    await openWebTab(app, 'shop');
    await waitForSitePage(app, 'The summer range');
  },
  'shop-connecting': async ({app, page}) => {
    await page.route(`${process.env.E2E_SITE_URL}/`, respondNever);
    await openWebTab(app, 'shop');
  },
  'shop-loading': async ({app, page}) => {
    await page.route('**/product-day-cream.png', respondNever);
    await openWebTab(app, 'shop');
    await getSiteHeading(page, 'The summer range').waitFor();
  },
  'shop-product': async ({app, page}) => {
    await openWebTab(app, 'shop');
    await pressSiteLink(page, /Linden Honey/);
    await waitForSitePage(app, 'Linden Honey');
  },
  'shop-start-page-offer': async ({app, page}) => {
    await WEB_SCENARIOS['shop-product']({app, page});
    await app.openTab(app.strings.tabs.shop);
  },
  'shop-checkout': async ({app, page}) => {
    await openWebTab(app, 'shop');
    await openCheckout(page);
    await waitForSitePage(app, 'Checkout');
  },

  office: async ({app, page}) => {
    await openWebTab(app, 'office');
    await signIn(page);
    await waitForSitePage(app, 'Your Office');
  },
  'office-sign-in': async ({app}) => {
    await openWebTab(app, 'office');
    await waitForSitePage(app, 'Sign in');
  },
  'office-failed': async ({app}) => {
    await openWebTab(app, 'shop');
    await waitForSitePage(app, 'The summer range');
    await app.setAirplaneMode(true);
    await app.openTab(app.strings.tabs.office);
    await app.getText(app.strings.web.failureTitle).waitFor();
  },

  'profile-management': ({app}) => openProfileManagement(app),
  'profile-account': async ({app, page}) => {
    await openAccountPage(app, app.strings.web.account.profileDetail);
    await signIn(page);
    await waitForSitePage(app, 'Your account');
  },
  'profile-privacy': async ({app}) => {
    await openAccountPage(app, app.strings.web.account.privacyDetail);
    await waitForSitePage(app, 'Your privacy');
  },
  'profile-deletion': async ({app, page}) => {
    await openAccountPage(app, app.strings.web.account.deletionDetail);
    await signIn(page);
    await waitForSitePage(app, 'Delete your account');
  },
};
