import {
  abortRequest,
  respondNever,
  respondWithEmptyList,
  respondWithServerError,
} from '../support/routeHandlers.mjs';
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
import {STUDIO_CARD_SCENARIOS} from './studioCardScenarios.mjs';

const FIRST_STEP_OFFSET = 200;
const SECOND_STEP_OFFSET = 316;
const ROWS_OFFSET = 396;
const END_OFFSET = 10_000;

const scrollEditorTo =
  offset =>
  ({page}) =>
    page.getByTestId('studio-editor').evaluate((editor, scrollTop) => {
      editor.scrollTop = scrollTop;
    }, offset);

const checkProducts = names => studio => studio.checkProducts(names);

const openRow = step => studio => studio.openRow(step);

const openAdjustPhoto = studio => studio.openAdjustPhoto();

const buildEventPickerScenario = handler =>
  buildScenario({routes: {'**/events?*': handler}}, openRow('event'));

const buildPickerScenario = handler =>
  buildScenario({routes: {'**/products': handler}}, checkProducts([]));

export const STUDIO_SCENARIOS = {
  ...STUDIO_CARD_SCENARIOS,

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
  'studio-returning-member': buildScenario(
    {steps: INVITATION},
    verifySubdomain,
    keepCard({}),
    restartInStudio,
  ),
  'studio-event': buildScenario(
    {steps: INVITATION},
    verifySubdomain,
    keepCard({eventIndex: 0}),
    restartInStudio,
    scrollEditorTo(ROWS_OFFSET),
  ),
  'studio-event-withdrawn': buildScenario(
    {steps: {...INVITATION, eventIndex: 0}},
    verifySubdomain,
    withdrawEvents,
    scrollEditorTo(ROWS_OFFSET),
  ),
  'studio-contact-fields': buildScenario(
    {steps: BUSINESS_CARD},
    verifySubdomain,
    keepCard({}),
    restartInStudio,
    scrollEditorTo(SECOND_STEP_OFFSET),
  ),
  'studio-claim-warning': buildScenario(
    {
      steps: {
        ...PRODUCT_CARD,
        language: 'English',
        message:
          'Evening Tea cured my sleepless nights. Come and try a cup with me.',
      },
    },
    waitUntilLoaded,
    scrollEditorTo(END_OFFSET),
  ),
  'studio-message-too-long': buildScenario(
    {steps: {message: 'Clara Novak\nLipová 12\nPraha 6\n555 010 482'}},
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

  'studio-event-picker': buildScenario(
    {steps: {eventIndex: 0}},
    openRow('event'),
  ),
  'studio-event-picker-loading': buildEventPickerScenario(respondNever),
  'studio-event-picker-empty': buildEventPickerScenario(respondWithEmptyList),
  'studio-event-picker-offline': buildEventPickerScenario(abortRequest),
  'studio-event-picker-failed': buildEventPickerScenario(
    respondWithServerError,
  ),
  'studio-language-picker': buildScenario({}, openRow('language')),

  'studio-adjust-photo': buildScenario(
    {steps: BUSINESS_CARD},
    openAdjustPhoto,
    ({app, strings}) => app.pressButton(strings.photo.zoomIn),
  ),
  'studio-adjust-photo-round': buildScenario(
    {steps: INVITATION},
    openAdjustPhoto,
  ),
  'studio-adjust-photo-failed': buildScenario(
    {routes: {'**/media/**': abortRequest}, steps: INVITATION},
    openAdjustPhoto,
  ),
};
