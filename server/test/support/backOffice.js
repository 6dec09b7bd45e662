import {beforeEach} from 'node:test';
import argon2 from 'argon2';
import {load} from 'cheerio';
import supertest from 'supertest';
import {insertEditor} from '../../src/resources/editors/repository.js';

export const EDITOR = {
  email: 'anna@example.com',
  password: 'correct horse battery',
};

// A hash holds its own cost. The production cost would add 100 ms to each test.
const LOW_HASH_COST = {memoryCost: 1024, timeCost: 1, parallelism: 1};

/** Adds the parsed page as `$`. */
export const parsePage = response =>
  Object.assign(response, {$: load(response.text)});

/** A client with its own cookies, which posts with the CSRF token of its last page. */
export const createBrowser = app => {
  const agent = supertest.agent(app);
  const browser = {
    agent,

    openPage: async url => {
      const page = parsePage(await agent.get(url));
      browser.csrfToken =
        page.$('meta[name="csrf-token"]').attr('content') ?? browser.csrfToken;
      browser.cookie = page.get('Set-Cookie')?.[0].split(';')[0];
      return page;
    },

    submitForm: async (url, fields = {}) =>
      parsePage(
        await agent
          .post(url)
          .type('form')
          .send({csrfToken: browser.csrfToken, ...fields}),
      ),

    uploadFile: async (url, {content, fileName = 'file', fields = {}}) =>
      parsePage(
        await agent
          .post(url)
          .set('X-CSRF-Token', browser.csrfToken)
          .field(fields)
          .attach('file', Buffer.from(content), fileName),
      ),

    signIn: async (fields = {}) => {
      await browser.openPage('/admin/sign-in');
      const response = await browser.submitForm('/admin/sign-in', {
        ...EDITOR,
        timeZone: 'Europe/Prague',
        ...fields,
      });
      await browser.openPage('/admin/account');
      return response;
    },

    isSignedIn: async () => (await agent.get('/admin/account')).status === 200,

    /** Submits a content form in the time zone of Prague, by default with a confirmed Publish. */
    submitContent: (url, fields) =>
      browser.submitForm(url, {
        intent: 'publish',
        isConfirmed: 'true',
        timeZone: 'Europe/Prague',
        ...fields,
      }),
  };
  return browser;
};

/**
 * Call it after setUpTestServer. Each test gets a browser that is signed in as
 * EDITOR, who is an administrator unless `access` has a `role` and `languages`.
 */
export const setUpSignedInBrowser = (server, access) => {
  const browser = {};
  beforeEach(async () => {
    await insertEditor(server.pool, {
      email: EDITOR.email,
      passwordHash: await argon2.hash(EDITOR.password, LOW_HASH_COST),
      role: 'administrator',
      ...access,
    });
    const newBrowser = createBrowser(server.app);
    await newBrowser.signIn();
    Object.assign(browser, newBrowser);
  });
  return browser;
};

/** The text of each element that matches `selector`, with whitespace collapsed. */
export const listTexts = ({$}, selector) =>
  $(selector)
    .toArray()
    .map(element => $(element).text().replace(/\s+/g, ' ').trim());

export const getText = (page, selector) => listTexts(page, selector).join(' ');

export const getFieldValue = ({$}, name) => $(`[name="${name}"]`).val();

export const getFieldError = (page, name) =>
  getText(page, `[id="${name}-error"]`);
