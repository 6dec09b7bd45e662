import {
  respondNever,
  respondWithEmptyList,
  respondWithServerError,
} from '../support/routeHandlers.mjs';
import {StudioDriver} from '../support/StudioDriver.mjs';

const INVITATION = {
  memberId: 'TL48201',
  subdomain: 'clara',
  message: 'Join me for a cup of tea and a look at the things I love.',
};
const PRODUCT_CARD = {
  type: 'product',
  memberId: 'TL48201',
  message: 'Always on my shelf, and the first things I give to friends.',
  products: ['Linden Drops', 'Evening Tea', 'Hand Balm'],
};

const FIRST_STEP_OFFSET = 184;
const SECOND_STEP_OFFSET = 300;
const END_OFFSET = 10_000;

const abortRequest = route => route.abort();

/** Installs `routes`, fills in `steps`, and runs each of `actions` on a StudioDriver. */
const buildScenario =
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

const scrollEditorTo =
  offset =>
  ({page}) =>
    page.getByTestId('studio-editor').evaluate((editor, scrollTop) => {
      editor.scrollTop = scrollTop;
    }, offset);

const waitUntilLoaded = ({page}) =>
  page.getByRole('progressbar').first().waitFor({state: 'hidden'});

const verifySubdomain = studio => studio.verifySubdomain();

const checkProducts = names => studio => studio.checkProducts(names);

const openExport = async studio => {
  await studio.openExport();
  await waitUntilLoaded(studio);
};

const buildPickerScenario = handler =>
  buildScenario({routes: {'**/products': handler}}, checkProducts([]));

export const STUDIO_SCENARIOS = {
  'studio-new': buildScenario({}),
  'studio-editor': buildScenario(
    {steps: INVITATION},
    verifySubdomain,
    scrollEditorTo(0),
  ),
  'studio-editor-portrait': buildScenario(
    {
      steps: {
        ...INVITATION,
        type: 'business',
        style: 'dark',
        format: 'portrait',
      },
    },
    waitUntilLoaded,
    scrollEditorTo(0),
  ),
  'studio-warning-and-error': buildScenario(
    {steps: {...PRODUCT_CARD, subdomain: 'clara-tea', products: null}},
    verifySubdomain,
    waitUntilLoaded,
    scrollEditorTo(SECOND_STEP_OFFSET),
  ),
  'studio-last-steps': buildScenario(
    {steps: PRODUCT_CARD},
    waitUntilLoaded,
    scrollEditorTo(END_OFFSET),
  ),
  'studio-one-product': buildScenario(
    {steps: {...PRODUCT_CARD, products: ['Evening Tea']}},
    waitUntilLoaded,
    scrollEditorTo(END_OFFSET),
  ),
  'studio-profile-loading': buildScenario(
    {routes: {'**/profiles/*': respondNever}, steps: {memberId: 'TL48201'}},
    scrollEditorTo(FIRST_STEP_OFFSET),
  ),
  'studio-profile-not-found': buildScenario(
    {steps: {...INVITATION, memberId: 'TL4820X', subdomain: 'clara_tea'}},
    waitUntilLoaded,
    scrollEditorTo(FIRST_STEP_OFFSET),
  ),
  'studio-profile-unreachable': buildScenario(
    {
      routes: {'**/profiles/*': abortRequest},
      steps: {...INVITATION, subdomain: null},
    },
    waitUntilLoaded,
    scrollEditorTo(FIRST_STEP_OFFSET),
  ),

  'studio-picker': buildScenario(
    {steps: {type: 'product'}},
    checkProducts(['Linden Drops', 'Evening Tea']),
  ),
  'studio-picker-full': buildScenario({}, checkProducts(PRODUCT_CARD.products)),
  'studio-picker-no-results': buildScenario(
    {},
    checkProducts([]),
    ({page, strings}) =>
      page.getByRole('searchbox', {name: strings.picker.search}).fill('coffee'),
  ),
  'studio-picker-loading': buildPickerScenario(respondNever),
  'studio-picker-empty': buildPickerScenario(respondWithEmptyList),
  'studio-picker-offline': buildPickerScenario(abortRequest),
  'studio-picker-failed': buildPickerScenario(respondWithServerError),

  'studio-export': buildScenario(
    {steps: {...PRODUCT_CARD, format: 'portrait'}},
    openExport,
  ),
  'studio-export-loading': buildScenario(
    {routes: {'**/media/**': respondNever}, steps: INVITATION},
    studio => studio.openExport(),
  ),
  'studio-export-saved': buildScenario(
    {steps: {...INVITATION, style: 'dark'}},
    verifySubdomain,
    studio => studio.exportCard(),
  ),
  'studio-export-denied': buildScenario(
    {steps: {...INVITATION, type: 'business'}},
    verifySubdomain,
    ({page}) =>
      page.evaluate(() => localStorage.setItem('photoPermission', 'denied')),
    openExport,
  ),
  'studio-export-missing-images': buildScenario(
    {routes: {'**/media/**': abortRequest}, steps: PRODUCT_CARD},
    openExport,
  ),
  'studio-export-failed': buildScenario(
    {steps: INVITATION},
    ({page}) => page.evaluate(() => delete HTMLCanvasElement.prototype.toBlob),
    openExport,
  ),
};
