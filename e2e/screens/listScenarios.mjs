import {
  abortRequest,
  createNotFoundHandler,
  respondWithEmptyList,
  respondWithServerError,
} from '../support/routeHandlers.mjs';
import {
  addRoute,
  chainSteps,
  openFirstItem,
  openMoreEntry,
  openTab,
} from './steps.mjs';

const searchFor =
  (query, getExpectedText) =>
  async ({app, page}) => {
    await page.getByRole('searchbox').fill(query);
    await app.getText(getExpectedText(app.strings)).first().waitFor();
  };

const searchForProduct = query =>
  searchFor(query, strings => strings.testimonials.filterByProduct);

const searchForAbsentTerm = searchFor('liquorice', () => 'liquorice');

// The preview's notification panel shows only in a wide window.
const openAdviceNotification = async ({app, page}) => {
  const phoneViewport = page.viewportSize();
  await app.launch();
  await page.setViewportSize({width: 1280, height: 900});
  await app.pressButton('Add a sample: advice');
  await page
    .getByRole('complementary')
    .getByRole('button', {name: /\?$/})
    .click();
  await page.setViewportSize(phoneViewport);
};

export const LIST_SCENARIOS = {
  testimonials: openTab('testimonials'),
  'testimonials-empty': chainSteps(
    addRoute('**/testimonials?*', respondWithEmptyList),
    openTab('testimonials'),
  ),
  'testimonials-filtered-offline': chainSteps(
    openTab('testimonials'),
    async ({app, page}) => {
      await page.getByRole('checkbox', {name: 'Day Cream'}).click();
      await page.waitForLoadState('networkidle');
      await app.setAirplaneMode(true);
    },
  ),
  'testimonials-failed': chainSteps(
    addRoute('**/testimonials?*', respondWithServerError),
    openTab('testimonials'),
  ),
  'testimonials-product-suggestion': chainSteps(
    openTab('testimonials'),
    searchForProduct('balm'),
  ),
  'testimonials-product-only': chainSteps(
    openTab('testimonials'),
    searchForProduct('Body Wash'),
  ),
  'testimonials-filtered-no-results': chainSteps(
    openTab('testimonials'),
    ({page}) => page.getByRole('checkbox', {name: 'Body Wash'}).click(),
    searchForAbsentTerm,
  ),
  testimonial: chainSteps(openTab('testimonials'), openFirstItem),
  'testimonial-original': chainSteps(
    openTab('testimonials'),
    openFirstItem,
    ({page}) => page.getByRole('radio').last().click(),
  ),

  advice: chainSteps(openMoreEntry('advice'), openFirstItem),
  'advice-no-results': chainSteps(openMoreEntry('advice'), searchForAbsentTerm),
  'advice-end': chainSteps(openMoreEntry('advice'), async ({page}) => {
    await page.getByRole('link').scrollIntoViewIfNeeded();
  }),
  'advice-answer': openAdviceNotification,
  'advice-answer-offline': chainSteps(
    addRoute('**/advice/*', abortRequest),
    openAdviceNotification,
  ),
  'advice-answer-withdrawn': chainSteps(
    addRoute('**/advice/*', createNotFoundHandler('advice_not_found')),
    openAdviceNotification,
  ),
  'advice-empty': chainSteps(
    addRoute('**/advice?*', respondWithEmptyList),
    openMoreEntry('advice'),
  ),
};
