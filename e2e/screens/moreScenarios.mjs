import {chainSteps, openMoreEntry} from './steps.mjs';

export const MORE_SCENARIOS = {
  more: async ({app}) => {
    await app.launch();
    await app.pressButton(app.strings.more.title);
  },
  language: openMoreEntry('language'),
  help: chainSteps(openMoreEntry('help'), ({app}) =>
    app.pressRow(app.strings.help.questions.downloads.question),
  ),
};
