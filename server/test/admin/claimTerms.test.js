import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {checkTerms} from '../../src/admin/claimTerms/termsForm.js';
import {LANGUAGE_CODES} from '../../src/apiSpec.js';
import {getStarterTerms} from '../../src/resources/claimTerms/starterTerms.js';
import {
  getFieldError,
  getFieldValue,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {fetchItems} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('the claim terms of a language', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const fetchTerms = () => fetchItems(server, '/claim-terms?lang=en');

  /** Returns the form's text, and a function that submits another. */
  const openForm = async () => {
    const page = await browser.openPage('/admin/claim-terms/en');
    const initialTerms = getFieldValue(page, 'initialTerms');
    const submitTerms = terms =>
      browser.submitForm('/admin/claim-terms/en', {initialTerms, terms});
    return {initialTerms, submitTerms};
  };

  it('start as the starter list', async () => {
    assert.ok((await fetchTerms()).includes('diabet*'));
  });

  for (const text of [
    'cure\npassive income',
    '\n cure \r\n\nCure\npassive\u00A0 income\u200B',
    '"cure", “passive income”;',
  ]) {
    it(`can be typed as ${JSON.stringify(text)}`, async () => {
      const {submitTerms} = await openForm();

      await submitTerms(text);

      assert.deepEqual(await fetchTerms(), ['cure', 'passive income']);
    });
  }

  it('can all be removed', async () => {
    const {submitTerms} = await openForm();

    await submitTerms('');

    assert.deepEqual(await fetchTerms(), []);
  });

  it('keep a concurrent editor’s addition', async () => {
    const {initialTerms, submitTerms} = await openForm();
    await submitTerms(`${initialTerms}\nelixir`);

    await submitTerms(`${initialTerms}\npanacea`);

    assert.deepEqual((await fetchTerms()).slice(-2), ['elixir', 'panacea']);
  });

  for (const term of ['*itis', 'lose *', '*', 'a*', '100%']) {
    it(`cannot include "${term}"`, async () => {
      const {submitTerms} = await openForm();

      const page = await submitTerms(`cure\n${term}`);

      assert.ok(getFieldError(page, 'terms').includes(`“${term}”`));
    });
  }
});

describe('a starter list', () => {
  for (const lang of LANGUAGE_CODES) {
    it(`is accepted by the form in ${lang}`, () => {
      assert.equal(checkTerms(getStarterTerms(lang)), undefined);
    });
  }
});
