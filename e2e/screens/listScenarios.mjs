import {respondWithEmptyList} from '../support/routeHandlers.mjs';
import {
  addRoute,
  chainSteps,
  openFirstItem,
  openMoreEntry,
  openTab,
} from './steps.mjs';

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
  testimonial: chainSteps(openTab('testimonials'), openFirstItem),
  'testimonial-original': chainSteps(
    openTab('testimonials'),
    openFirstItem,
    ({page}) => page.getByRole('radio').last().click(),
  ),

  advice: chainSteps(openMoreEntry('advice'), openFirstItem),
  'advice-empty': chainSteps(
    addRoute('**/advice?*', respondWithEmptyList),
    openMoreEntry('advice'),
  ),
};
