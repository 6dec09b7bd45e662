// Each step is a function of a scenario's fixtures.

export const openTab =
  key =>
  async ({app}) => {
    await app.launch();
    await app.openTab(app.strings.tabs[key]);
  };

export const openMoreEntry =
  key =>
  async ({app}) => {
    await app.launch();
    await app.openMoreEntry(app.strings[key].title);
  };

export const addRoute =
  (url, handler) =>
  ({page}) =>
    page.route(url, handler);

export const openFirstItem = ({app}) => app.openListItem(0);

export const chainSteps =
  (...steps) =>
  async fixtures => {
    for (const step of steps) {
      await step(fixtures);
    }
  };
