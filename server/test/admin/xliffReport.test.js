import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {getLanguageState} from '../../src/admin/content/versions.js';
import {getText, setUpSignedInBrowser} from '../support/backOffice.js';
import {createAdvice, createNewsletter} from '../support/factories.js';
import {setUpTestServer} from '../support/testServer.js';
import {
  checkFiles,
  findStoredItem,
  importFiles,
  submitReport,
  translateItem,
} from '../support/xliffRequests.js';

const GERMAN = {Harvest: 'Ernte', Text: 'Inhalt'};

describe('the report of an XLIFF import', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);

  const translateToGerman = async (item, translations = GERMAN) => ({
    'de.xlf': await translateItem(browser, item, 'de', translations),
  });

  const getDetails = report =>
    getText(report, 'tbody tr:first-child td:last-child');

  it('names the item that a file belongs to', async () => {
    const files = await translateToGerman(
      await createAdvice(server, {question: 'Why linden?'}),
    );

    const report = await checkFiles(
      browser,
      await createNewsletter(server),
      files,
    );

    assert.equal(
      getDetails(report),
      'It belongs to another item, “Why linden?”.',
    );
  });

  it('imports the valid files beside a rejected one', async () => {
    const item = await createNewsletter(server);

    await importFiles(browser, item, {
      ...(await translateToGerman(item)),
      'fr.zip': 'damaged',
    });

    assert.equal(
      getLanguageState(await findStoredItem(server, item), 'de'),
      'ready',
    );
  });

  it('rejects two files of one language', async () => {
    const item = await createNewsletter(server);
    const files = await translateToGerman(item);

    const report = await checkFiles(browser, item, {
      ...files,
      'copy.xlf': files['de.xlf'],
    });

    assert.match(getDetails(report), /several files for German/);
  });

  it('names a field that is past its limit', async () => {
    const item = await createNewsletter(server, {topic: 'Tea'});

    const report = await checkFiles(
      browser,
      item,
      await translateToGerman(item, {...GERMAN, Tea: 'e'.repeat(41)}),
    );

    assert.match(getDetails(report), /^Topic: .*40 characters/);
  });

  describe('with an untranslated unit', () => {
    const checkPartialFile = async item =>
      checkFiles(
        browser,
        item,
        await translateToGerman(item, {Harvest: 'Ernte', Dew: 'Tau'}),
      );

    it('names the unit', async () => {
      const report = await checkPartialFile(
        await createNewsletter(server, {bodyMarkdown: 'Dew\n\nMist'}),
      );

      assert.match(getDetails(report), /Text, “Mist”: not translated/);
    });

    it('stores the original text in its position', async () => {
      const item = await createNewsletter(server, {
        bodyMarkdown: 'Dew\n\nMist',
      });

      await submitReport(browser, await checkPartialFile(item), {
        state: 'ready',
      });

      const {versions} = await findStoredItem(server, item);
      assert.equal(versions.de.fields.bodyMarkdown, 'Tau\n\nMist');
    });

    it('stores the language as In progress', async () => {
      const item = await createNewsletter(server, {
        bodyMarkdown: 'Dew\n\nMist',
      });

      await submitReport(browser, await checkPartialFile(item), {
        state: 'ready',
      });

      const {versions} = await findStoredItem(server, item);
      assert.equal(versions.de.isReady, false);
    });

    it('does not preselect the file over an existing translation', async () => {
      const item = await createNewsletter(server, {
        versions: [
          {lang: 'en', bodyMarkdown: 'Dew\n\nMist'},
          {lang: 'de', bodyMarkdown: 'Tau\n\nNebel'},
        ],
      });

      const {$} = await checkPartialFile(item);

      assert.equal($('[name="lang"]:enabled').prop('checked'), false);
    });
  });

  describe('when the original changed after the export', () => {
    const checkAfterChange = async item => {
      const files = await translateToGerman(item);
      await createNewsletter(server, {
        id: item.id,
        bodyMarkdown: '## New heading\n\nText',
      });
      return checkFiles(browser, item, files);
    };

    it('names the change', async () => {
      const report = await checkAfterChange(await createNewsletter(server));

      assert.match(
        getDetails(report),
        /The English text changed after the export/,
      );
    });

    it('stores the translation of the exported text', async () => {
      const item = await createNewsletter(server);

      await submitReport(browser, await checkAfterChange(item));

      const storedItem = await findStoredItem(server, item);
      assert.equal(storedItem.versions.de.fields.bodyMarkdown, 'Inhalt');
    });

    it('marks the translation as Outdated', async () => {
      const item = await createNewsletter(server);

      await submitReport(browser, await checkAfterChange(item));

      const storedItem = await findStoredItem(server, item);
      assert.equal(getLanguageState(storedItem, 'de'), 'outdated');
    });
  });

  it('names a language that was edited after the export', async () => {
    const item = await createNewsletter(server);
    const files = await translateToGerman(item);
    await createNewsletter(server, {
      id: item.id,
      versions: [{lang: 'en'}, {lang: 'de', title: 'Lese'}],
    });

    const report = await checkFiles(browser, item, files);

    assert.match(
      getDetails(report),
      /The German text was changed here after the export/,
    );
  });

  it('does not preselect a language that was edited after the export', async () => {
    const item = await createNewsletter(server);
    const files = await translateToGerman(item);
    await createNewsletter(server, {
      id: item.id,
      versions: [{lang: 'en'}, {lang: 'de', title: 'Lese'}],
    });

    const report = await checkFiles(browser, item, files);

    assert.equal(report.$('[name="lang"]:enabled').prop('checked'), false);
  });

  for (const [description, earlierExcerpt, expectedExcerpt] of [
    ['removes the translation of a removed excerpt', 'Free samples', ''],
    ['keeps an excerpt that only the translation had', '', 'Gratisproben'],
  ]) {
    it(description, async () => {
      const item = await createNewsletter(server, {
        versions: [
          {lang: 'en', excerpt: earlierExcerpt},
          {lang: 'de', excerpt: 'Gratisproben'},
        ],
      });
      await createNewsletter(server, {...item, excerpt: ''});

      await importFiles(browser, item, await translateToGerman(item));

      const {versions} = await findStoredItem(server, item);
      assert.equal(versions.de.fields.excerpt, expectedExcerpt);
    });
  }
});
