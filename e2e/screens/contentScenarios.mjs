import {respondNever, respondWithEmptyList} from '../support/routeHandlers.mjs';
import {addRoute, chainSteps, openMoreEntry, openTab} from './steps.mjs';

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

  more: async ({app}) => {
    await app.launch();
    await app.pressButton(app.strings.more.title);
  },
  language: openMoreEntry('language'),
  help: chainSteps(openMoreEntry('help'), ({app}) =>
    app.pressRow(app.strings.help.questions.downloads.question),
  ),
};
