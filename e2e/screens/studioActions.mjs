// The drafts and actions that Studio's scenarios are built from.
import {createNotFoundHandler} from '../support/routeHandlers.mjs';
import {StudioDriver} from '../support/StudioDriver.mjs';

export const INVITATION = {
  memberId: 'TL48201',
  subdomain: 'clara',
  message: 'Join me for a cup of tea and a look at the things I love.',
};
export const BUSINESS_CARD = {
  ...INVITATION,
  type: 'business',
  phone: '+420 555 010 482',
  email: 'clara@example.com',
  message: 'Questions about Tilia? I’m always glad to help.',
};
export const PRODUCT_CARD = {
  type: 'product',
  memberId: 'TL48201',
  message: 'Always on my shelf, and the first things I give to friends.',
  products: ['Linden Drops', 'Evening Tea', 'Hand Balm'],
};

/** Installs `routes`, fills in `steps`, and runs each of `actions` on a StudioDriver. */
export const buildScenario =
  ({routes = {}, steps}, ...actions) =>
  async ({app, page}) => {
    for (const [url, handler] of Object.entries(routes)) {
      await page.route(url, handler);
    }
    const studio = new StudioDriver(app);
    await studio.open(steps);
    for (const action of actions) {
      await action(studio);
    }
  };

export const waitUntilLoaded = ({page}) =>
  page.getByRole('progressbar').first().waitFor({state: 'hidden'});

export const verifySubdomain = studio => studio.verifySubdomain();

export const keepCard = steps => async studio => {
  await studio.fillSteps(steps);
  await studio.keepCard();
};

export const restartInStudio = async ({app, page}) => {
  await page.reload();
  await app.openTab(app.strings.tabs.studio);
};

export const withdrawEvents = async ({app, page}) => {
  await page.route('**/events/*', createNotFoundHandler('event_not_found'));
  await app.returnToForeground();
};
