import {test as appTest} from './fixtures.mjs';
import {StudioDriver} from './StudioDriver.mjs';

export {expect} from './fixtures.mjs';

export const test = appTest.extend({
  studio: ({app}, use) => use(new StudioDriver(app)),
});

export const buildSiteUrl = path => process.env.E2E_SITE_URL + path;
