import {test as baseTest} from '@playwright/test';
import {AppDriver} from './AppDriver.mjs';
import {startServer} from './startServer.mjs';

export {expect} from '@playwright/test';

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  server: async ({}, use) => {
    const server = await startServer();
    await use(server);
    await server.stop();
  },
  baseURL: ({server}, use) => use(server.url),
  app: ({page, locale}, use) => use(new AppDriver(page, locale)),
});
