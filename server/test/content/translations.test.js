import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import {LANGUAGE_CODES} from '../../src/apiSpec.js';
import {
  getText,
  listTexts,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {createAdvice, createEvent} from '../support/factories.js';
import {editItem, getItemUrl, submitPage} from '../support/forms.js';
import {fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('a translation', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  let item;

  beforeEach(async () => {
    item = await createAdvice(server, {
      versions: [
        {lang: 'en', question: 'How?', answer: 'Keep it dry'},
        {lang: 'de', question: 'Wie?', answer: 'Trocken'},
      ],
    });
  });

  const fetchGerman = field =>
    fetchFieldValues(server, '/advice?lang=de', field);
  const fetchGermanState = async () => {
    const {$} = await browser.openPage('/admin/advice');
    return $('[title^="German"]').attr('title').replace('German: ', '');
  };
  const changeOriginal = () =>
    editItem(browser, item, {'en.answer': 'Keep it cool'});

  for (const [description, changes, expectedState] of [
    ['Ready is switched off', {'de.isReady': 'false'}, 'In progress'],
    ['it is saved incomplete', {'de.answer': ''}, 'In progress'],
    ['its text is cleared', {'de.question': '', 'de.answer': ' '}, 'Missing'],
    ['the original changes', {'en.answer': 'Cool'}, 'Outdated'],
    [
      'both change in one save',
      {'en.answer': 'Cool', 'de.answer': 'Kühl'},
      'Ready',
    ],
    ['a shared field changes', {timeZone: 'UTC'}, 'Ready'],
  ]) {
    it(`is ${expectedState} after ${description}`, async () => {
      await editItem(browser, item, changes);

      assert.equal(await fetchGermanState(), expectedState);
    });
  }

  for (const [description, changes, expectedState] of [
    ['it is edited', {'de.answer': 'Kühl'}, 'Ready'],
    ['it is marked as up to date', {'de.isUpToDate': 'on'}, 'Ready'],
    ['another language is added', {'fr.question': 'Comment ?'}, 'Outdated'],
  ]) {
    it(`that was outdated is ${expectedState} after ${description}`, async () => {
      await changeOriginal();

      await editItem(browser, item, changes);

      assert.equal(await fetchGermanState(), expectedState);
    });
  }

  it('is outdated if the original changed while it was being written', async () => {
    const page = await browser.openPage(getItemUrl(item));
    await changeOriginal();

    await submitPage(browser, page, {'de.answer': 'Ganz trocken'});

    assert.equal(await fetchGermanState(), 'Outdated');
  });

  it('is hidden from readers while in progress', async () => {
    await editItem(browser, item, {'de.isReady': 'false'});

    assert.deepEqual(await fetchGerman('answer'), []);
  });

  it('is named in the toast when a save leaves it hidden', async () => {
    const response = await editItem(browser, item, {'de.answer': ''});

    const page = await browser.openPage(response.get('Location'));
    assert.match(getText(page, '.toast'), /hidden from readers: German/);
  });

  it('stays visible while outdated', async () => {
    await changeOriginal();

    assert.deepEqual(await fetchGerman('answer'), ['Trocken']);
  });

  it('keeps its ID when it is removed and written again', async () => {
    const ids = await fetchGerman('id');
    await editItem(browser, item, {'de.question': '', 'de.answer': ''});

    await editItem(browser, item, {'de.question': 'Wo?', 'de.answer': 'Hier'});

    assert.deepEqual(await fetchGerman('id'), ids);
  });

  it('that is half-filled does not block publishing the original', async () => {
    const response = await browser.submitContent('/admin/advice/new', {
      'en.question': 'Why?',
      'en.answer': 'Because.',
      'de.answer': 'Darum.',
    });

    assert.equal(response.status, 303);
  });

  it('has the words that changed since it highlighted in the original', async () => {
    await changeOriginal();
    await editItem(browser, item, {'en.answer': 'Store it cool'});

    const pane = await browser.submitForm('/admin/advice/source', {
      itemId: item.id,
      activeLang: 'de',
      sourceLang: 'en',
      'en.question': 'How?',
      'en.answer': 'Store it cool',
    });

    assert.deepEqual(listTexts(pane, 'mark'), ['Store', 'cool']);
  });

  for (const [answer, expectedRemoval] of [
    ['Do boil it', 'not'],
    ['', 'Do not boil it'],
  ]) {
    it(`has "${expectedRemoval}" struck through once the original lacks it`, async () => {
      const {id} = await createAdvice(server, {
        versions: [
          {lang: 'en', question: 'How?', answer: 'Do not boil it'},
          {lang: 'de'},
        ],
      });

      const pane = await browser.submitForm('/admin/advice/source', {
        itemId: id,
        activeLang: 'de',
        sourceLang: 'en',
        'en.question': 'How?',
        'en.answer': answer,
      });

      assert.deepEqual(listTexts(pane, 'del'), [expectedRemoval]);
    });
  }
});

describe('the filter "Needs translation"', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const listCoverage = async slug =>
    listTexts(
      await browser.openPage(`/admin/${slug}?state=untranslated`),
      '.coverage',
    );
  const createCompleteAdvice = () =>
    createAdvice(server, {versions: LANGUAGE_CODES.map(lang => ({lang}))});

  it('omits an item that is ready in every language', async () => {
    await createCompleteAdvice();

    assert.deepEqual(await listCoverage('advice'), []);
  });

  it('lists a complete item whose original was rewritten', async () => {
    await editItem(browser, await createCompleteAdvice(), {'en.answer': 'New'});

    assert.deepEqual(await listCoverage('advice'), [
      '1 of 25 ready 24 outdated',
    ]);
  });

  it('omits an event that is ready for its whole audience', async () => {
    await createEvent(server, {lang: 'cs', audience: ['cs']});

    assert.deepEqual(await listCoverage('events'), []);
  });
});
