// Each scenario brings the back office into one state.
import {once} from 'node:events';
import {createApp} from '../../server/src/createApp.js';
import {EDITING_SCENARIOS} from './editingScenarios.mjs';
import {MANAGEMENT_SCENARIOS} from './managementScenarios.mjs';
import {WRITING_SCENARIOS} from './writingScenarios.mjs';

const EDITABLE_SECTIONS = [
  'newsletters',
  'testimonials',
  'events',
  'advice',
  'products',
];
const OTHER_PAGES = [
  'media',
  'members',
  'members/import',
  'notifications',
  'account',
];

const openPage =
  path =>
  ({backOffice}) =>
    backOffice.openPage(path);

const openFirstRecord =
  path =>
  async ({backOffice}) => {
    await backOffice.openPage(path);
    await backOffice.page.locator('.summary, .media-tile').first().click();
    await backOffice.page.waitForURL(`/admin/${path.split('?')[0]}/*`);
  };

const openEmptyList =
  path =>
  async ({backOffice, server}) => {
    await server.pool.query('TRUNCATE content_items, media, profiles CASCADE');
    await backOffice.openPage(path);
  };

const submitEmptyForm =
  path =>
  async ({backOffice}) => {
    await backOffice.openPage(`${path}/new`);
    await backOffice.pressButton('Publish');
    await backOffice.alert.waitFor();
  };

const submitForgedToken =
  characterCount =>
  async ({backOffice}) => {
    await backOffice.openPage('account');
    await backOffice.page
      .locator('main [name="csrfToken"]')
      .evaluate((input, count) => {
        input.value = 'x'.repeat(count);
      }, characterCount);
    await backOffice.pressButton('Change password');
    await backOffice.page.locator('.error-page').waitFor();
  };

/** Shows the second response of an instance whose dependencies `buildOverrides` changes. */
const openOnFaultyServer =
  buildOverrides =>
  async ({backOffice, server}) => {
    const app = createApp({...server, ...buildOverrides(server)});
    const listener = app.listen(0, 'localhost');
    await once(listener, 'listening');
    const url = `http://localhost:${listener.address().port}/admin/events`;
    await backOffice.page.request.get(url);
    const response = await backOffice.page.request.get(url);
    listener.close();
    await backOffice.page.route('/admin/events', route =>
      route.fulfill({response}),
    );
    await backOffice.openPage('events');
    await backOffice.page.locator('.error-page').waitFor();
  };

const buildScenarios = (suffix, paths, createScenario) =>
  Object.fromEntries(
    paths.map(path => [`${path} ${suffix}`, createScenario(path)]),
  );

export const SCENARIOS = {
  ...buildScenarios('page', [...EDITABLE_SECTIONS, ...OTHER_PAGES], openPage),
  ...buildScenarios('record', [...EDITABLE_SECTIONS, 'media'], openFirstRecord),
  ...buildScenarios(
    'empty',
    ['newsletters', 'products', 'media', 'members', 'notifications'],
    openEmptyList,
  ),
  ...buildScenarios('rejected', ['newsletters', 'events'], submitEmptyForm),

  'search without results': openPage('newsletters?q=liquorice'),

  'unpublish confirmation': async ({backOffice}) => {
    await openFirstRecord('newsletters?state=published')({backOffice});
    await backOffice.chooseAction('Unpublish');
  },

  'product in use': async ({backOffice}) => {
    await openFirstRecord('products')({backOffice});
    await backOffice.chooseAction('Delete');
  },

  'product claim review': async ({backOffice}) => {
    await openFirstRecord('products')({backOffice});
    await backOffice.fillFields({Name: 'Diabetes Mist'});
    await backOffice.pressButton('Save product');
    await backOffice.dialog.waitFor();
  },

  ...EDITING_SCENARIOS,
  ...MANAGEMENT_SCENARIOS,
  ...WRITING_SCENARIOS,

  'failed sign-in': async ({backOffice}) => {
    await backOffice.pressButton('Sign out');
    await backOffice.submitSignIn('mistyped');
    await backOffice.alert.waitFor();
  },

  'expired sign-in': async ({backOffice}) => {
    await backOffice.openPage('products/new');
    await backOffice.page.context().clearCookies();
    await backOffice.pressButton('Save product');
    await backOffice.dialog.waitFor();
  },

  'error 403': submitForgedToken(1),
  'error 404': openPage('unknown'),
  'error 413': submitForgedToken(17_000_000),
  'error 429': openOnFaultyServer(({config}) => ({
    config: {...config, rateLimitPerMinute: 1},
  })),
  'error 503': openOnFaultyServer(({logger}) => ({
    pool: {query: () => Promise.reject(new Error('Query read timeout'))},
    logger: {...logger, error: () => {}},
  })),
};
