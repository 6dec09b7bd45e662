import {test as baseTest, expect} from '@playwright/test';
import {AppDriver} from './AppDriver.mjs';
import {paceClicks} from './paceClicks.mjs';
import {recordPageErrors} from './pageErrors.mjs';
import {startServer} from './startServer.mjs';

export {expect};

export const test = baseTest.extend({
  /** Fails every test in which a page has an uncaught error. */
  pageErrors: [
    async ({browser}, use) => {
      const messages = [];
      const handleContext = context => recordPageErrors(context, messages);
      browser.on('context', handleContext);
      await use(messages);
      browser.off('context', handleContext);
      expect(messages).toEqual([]);
    },
    {auto: true},
  ],
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  server: async ({}, use) => {
    const server = await startServer();
    await use(server);
    await server.stop();
  },
  baseURL: ({server}, use) => use(server.url),
  app: async ({page, locale}, use) => {
    await paceClicks(page);
    await use(new AppDriver(page, locale));
  },
});
