import {respondNever, respondWithEmptyList} from '../support/routeHandlers.mjs';

const openTab =
  key =>
  async ({app}) => {
    await app.launch();
    await app.openTab(app.strings.tabs[key]);
  };

const openMoreEntry =
  key =>
  async ({app}) => {
    await app.launch();
    await app.openMoreEntry(app.strings[key].title);
  };

const addRoute =
  (url, handler) =>
  ({page}) =>
    page.route(url, handler);

const openFirstItem = ({app}) => app.openListItem(0);

const chainSteps =
  (...steps) =>
  async fixtures => {
    for (const step of steps) {
      await step(fixtures);
    }
  };

export const CONTENT_SCENARIOS = {
  calendar: openTab('calendar'),
  'calendar-loading': chainSteps(
    addRoute('**/events', respondNever),
    openTab('calendar'),
  ),
  'calendar-empty': chainSteps(
    addRoute('**/events', respondWithEmptyList),
    openTab('calendar'),
  ),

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

  more: async ({app}) => {
    await app.launch();
    await app.pressButton(app.strings.more.title);
  },
  language: openMoreEntry('language'),
  help: chainSteps(openMoreEntry('help'), ({app}) =>
    app.pressRow(app.strings.help.questions.downloads.question),
  ),
};
