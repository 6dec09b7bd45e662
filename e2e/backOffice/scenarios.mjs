// Each scenario brings the back office into one state.
import {once} from 'node:events';
import {createApp} from '../../server/src/createApp.js';
import {HEIC_FILE} from './fixtures.mjs';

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
  ({office}) =>
    office.openPage(path);

const openFirstRecord =
  path =>
  async ({office}) => {
    await office.openPage(path);
    await office.page.locator('.summary, .media-tile').first().click();
    await office.page.waitForURL(`/admin/${path.split('?')[0]}/*`);
  };

const openEmptyList =
  path =>
  async ({office, server}) => {
    await server.pool.query('TRUNCATE content_items, media, profiles CASCADE');
    await office.openPage(path);
  };

const submitEmptyForm =
  path =>
  async ({office}) => {
    await office.openPage(`${path}/new`);
    await office.pressButton('Publish');
    await office.alert.waitFor();
  };

const submitForgedToken =
  characterCount =>
  async ({office}) => {
    await office.openPage('account');
    await office.page
      .locator('main [name="csrfToken"]')
      .evaluate((input, count) => {
        input.value = 'x'.repeat(count);
      }, characterCount);
    await office.pressButton('Change password');
    await office.page.locator('.error-page').waitFor();
  };

/** Shows the second response of an instance whose dependencies `buildOverrides` changes. */
const openOnFaultyServer =
  buildOverrides =>
  async ({office, server}) => {
    const app = createApp({...server, ...buildOverrides(server)});
    const listener = app.listen(0, 'localhost');
    await once(listener, 'listening');
    const url = `http://localhost:${listener.address().port}/admin/events`;
    await office.page.request.get(url);
    const response = await office.page.request.get(url);
    listener.close();
    await office.page.route('/admin/events', route =>
      route.fulfill({response}),
    );
    await office.openPage('events');
    await office.page.locator('.error-page').waitFor();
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

  'unpublish confirmation': async ({office}) => {
    await openFirstRecord('newsletters?state=published')({office});
    await office.chooseAction('Unpublish');
  },

  'product in use': async ({office}) => {
    await openFirstRecord('products')({office});
    await office.chooseAction('Delete');
  },

  'media picker with a refused file': async ({office}) => {
    await office.openPage('newsletters/new');
    await office.pressButton('Choose image');
    await office.getField('Upload image').setInputFiles(HEIC_FILE);
    await office.alert.waitFor();
  },

  'edit conflict': async ({office, server}) => {
    await openFirstRecord('advice')({office});
    await server.pool.query('UPDATE content_items SET revision = revision + 1');
    await office.pressButton('Save changes');
    await office.alert.waitFor();
    await office.pressButton('19 more');
  },

  'import problems': async ({office}) => {
    await office.openPage('members/import');
    await office.importMembers(
      'member_id,display_name,referral_url',
      '1.2E+11,Anna,example.com/r/anna',
      'AB02,,https://example.com',
    );
    await office.alert.waitFor();
  },

  'failed sign-in': async ({office}) => {
    await office.pressButton('Sign out');
    await office.submitSignIn('mistyped');
    await office.alert.waitFor();
  },

  'expired sign-in': async ({office}) => {
    await office.openPage('products/new');
    await office.page.context().clearCookies();
    await office.pressButton('Save product');
    await office.dialog.waitFor();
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
