import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import {ADMIN_ROUTES, createRecordUrls} from '../support/adminRoutes.js';
import {setUpSignedInBrowser} from '../support/backOffice.js';
import {setUpTestServer} from '../support/testServer.js';

const MARKUP = `"'></textarea></title><x-injected>`;

const VALID_FIELDS = {
  intent: 'publish',
  isConfirmed: 'true',
  revision: '1',
  formId: '',
  itemId: '',
  unit: 'en',
  sourceLang: 'en',
  'resolution.en.1': 'mine',
  activeLang: 'en',
  publishAt: '2027-06-01T09:00',
  timeZone: 'UTC',
  coverPath: '',
  originalLang: 'en',
  productIds: [],
  photoPaths: [],
  authorName: 'Clara',
  authorContact: 'clara@example.com',
  consentDate: '2027-06-01',
  consentMethod: 'Email',
  audience: [],
  startsAt: '2027-07-01T09:00',
  endsAt: '',
  'en.linkLabel1': 'Register',
  linkUrl1: 'https://example.com',
  name: 'Tea',
  shopPath: '/p/tea',
  imagePath: '',
  email: '',
  password: '',
  returnTo: '',
  currentPassword: '',
  'en.title': 'Harvest',
  'en.topic': '',
  'en.bodyMarkdown': 'Text',
  'en.text': 'Lovely',
  'en.question': 'Why?',
  'en.answer': 'Because.',
};

const unusualText = fc.oneof(
  fc.constantFrom(
    '',
    '\0',
    'a\0b',
    '__proto__',
    'constructor',
    '-1',
    '1e99',
    '9'.repeat(30),
    '%',
    MARKUP,
  ),
  fc.string({unit: 'grapheme'}),
);

/** Some of `names`, each with one unusual value or a repeated one. */
const createFieldArbitrary = names =>
  fc.dictionary(
    fc.constantFrom(...names),
    fc.oneof(unusualText, fc.array(unusualText, {minLength: 2, maxLength: 3})),
    {minKeys: 1, noNullPrototype: true},
  );

describe('untrusted input', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);

  const createFormUrls = async text =>
    (await createRecordUrls(server, 'post', text)).filter(
      url => !/(delete|erase|sign-out)$/.test(url),
    );

  it('stays text on every page that shows it', async () => {
    for (const url of await createRecordUrls(server, 'get', MARKUP)) {
      const {$, status} = await browser.openPage(
        `${url}?lang=de&q=${encodeURIComponent(MARKUP)}`,
      );

      assert.ok(status < 400, url);
      assert.equal($('x-injected').length, 0, url);
    }
  });

  it('stays text in every preview and rejected form', async () => {
    const fields = Object.fromEntries(
      Object.keys(VALID_FIELDS).map(name => [name, MARKUP]),
    );

    for (const url of await createFormUrls(MARKUP)) {
      const {$, status} = await browser.submitForm(url, fields);

      assert.ok(status < 500, url);
      assert.equal($('x-injected').length, 0, url);
    }
  });

  it('never causes a server error in a form', async () => {
    const urls = fc.constantFrom(...(await createFormUrls('Text')));

    await fc.assert(
      fc.asyncProperty(
        urls,
        createFieldArbitrary(Object.keys(VALID_FIELDS)),
        async (url, fields) => {
          const {status} = await browser.submitForm(url, {
            ...VALID_FIELDS,
            ...fields,
          });
          return status < 500;
        },
      ),
      {seed: 1, numRuns: 150},
    );
  });

  it('never causes a server error in a form that is sent as JSON', async () => {
    const urls = fc.constantFrom(...(await createFormUrls('Text')));
    const bodies = fc.dictionary(
      fc.constantFrom(...Object.keys(VALID_FIELDS)),
      fc.oneof(fc.jsonValue(), fc.constant('\ud83d')),
    );

    await fc.assert(
      fc.asyncProperty(urls, bodies, async (url, fields) => {
        const {status} = await browser.agent
          .post(url)
          .send({...VALID_FIELDS, ...fields, csrfToken: browser.csrfToken});
        return status < 500;
      }),
      {seed: 1, numRuns: 100},
    );
  });

  it('never causes a server error in a query', async () => {
    const urls = fc.constantFrom(
      ...(await createRecordUrls(server, 'get', 'Text')),
    );
    const queries = createFieldArbitrary([
      'q',
      'page',
      'state',
      'language',
      'lang',
      'revision',
      'unit',
      'action',
      'actor',
      'kind',
      'returnTo',
    ]);

    await fc.assert(
      fc.asyncProperty(urls, queries, async (url, query) => {
        const {status} = await browser.agent.get(url).query(query);
        return status < 500;
      }),
      {seed: 1, numRuns: 150},
    );
  });

  for (const [id, expectedStatus] of [
    ['%00', 404],
    ['1', 404],
    ["a'b", 404],
    ['%E0%A4', 400],
  ]) {
    it(`gives ${expectedStatus} as the ID ${id} of any route`, async () => {
      for (const {method, path} of ADMIN_ROUTES.filter(route =>
        route.path.includes(':id'),
      )) {
        const {status} = await browser.agent[method](
          path.replace(':id', id),
        ).set('X-CSRF-Token', browser.csrfToken);

        assert.equal(status, expectedStatus, `${method} ${path}`);
      }
    });
  }

  for (const contentType of [
    'application/json',
    'multipart/form-data',
    'multipart/form-data; boundary=x',
  ]) {
    it(`never causes a server error as a malformed ${contentType} body`, async () => {
      for (const url of await createFormUrls('Text')) {
        const {status} = await browser.agent
          .post(url)
          .set('X-CSRF-Token', browser.csrfToken)
          .type(contentType)
          .send('{');

        assert.ok(status < 500, url);
      }
    });
  }
});
