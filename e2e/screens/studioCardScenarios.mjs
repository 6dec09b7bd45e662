import {abortRequest, respondNever} from '../support/routeHandlers.mjs';
import {
  buildScenario,
  BUSINESS_CARD,
  INVITATION,
  keepCard,
  PRODUCT_CARD,
  restartInStudio,
  verifySubdomain,
  waitUntilLoaded,
  withdrawEvents,
} from './studioActions.mjs';

const openExport = async studio => {
  await studio.openExport();
  await waitUntilLoaded(studio);
};

const openMyCards = studio => studio.openMyCards();

const showCode = ({app, strings}) => app.pressButton(strings.code.title);

const buildKeptCardScenario = (...actions) =>
  buildScenario(
    {steps: INVITATION},
    keepCard({eventIndex: 0, format: 'portrait'}),
    restartInStudio,
    studio => studio.openKeptCard('invitation'),
    ...actions,
  );

const buildContactScenario = (...actions) =>
  buildScenario(
    {steps: BUSINESS_CARD},
    verifySubdomain,
    openExport,
    showCode,
    ...actions,
  );

/** The screens of a finished card. */
export const STUDIO_CARD_SCENARIOS = {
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
  'studio-export-catalog': buildScenario(
    {routes: {'**/profiles/*': abortRequest}, steps: INVITATION},
    openExport,
  ),

  'studio-my-cards': buildScenario(
    {steps: BUSINESS_CARD},
    verifySubdomain,
    keepCard({style: 'dark'}),
    keepCard({
      type: 'invitation',
      eventIndex: 0,
      style: 'light',
      format: 'portrait',
    }),
    keepCard({
      type: 'product',
      products: PRODUCT_CARD.products,
      language: 'Polski',
      format: 'square',
    }),
    withdrawEvents,
    restartInStudio,
    openMyCards,
  ),
  'studio-my-cards-empty': buildScenario({}, openMyCards),
  'studio-kept-card-menu': buildKeptCardScenario(({app, strings}) =>
    app.pressButton(strings.myCards.menu),
  ),
  'studio-kept-card-withdrawn': buildKeptCardScenario(withdrawEvents),

  'studio-code-event': buildKeptCardScenario(showCode),
  'studio-code-link': buildContactScenario(),
  'studio-code-contact': buildContactScenario(studio =>
    studio.selectOption('code', 'contact'),
  ),
};
