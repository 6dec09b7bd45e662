import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {setUpSignedInBrowser} from '../support/backOffice.js';
import {createEvent, createNewsletter} from '../support/factories.js';
import {setUpTestServer} from '../support/testServer.js';
import {unzipTexts} from '../support/xliff.js';
import {buildXliffUrl, downloadExport} from '../support/xliffRequests.js';

const listValues = ({$}, selector) =>
  $(selector)
    .toArray()
    .map(({attribs}) => attribs.value);

describe('an XLIFF export', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);

  it('is one archive with a file for each chosen language', async () => {
    const item = await createNewsletter(server, {title: 'Ten days in June'});

    const {body} = await downloadExport(browser, item, ['fr', 'de']);

    assert.deepEqual(Object.keys(unzipTexts(body)), [
      'ten-days-in-june.fr.xlf',
      'ten-days-in-june.de.xlf',
    ]);
  });

  it('preselects the languages of the audience that are not ready', async () => {
    const item = await createEvent(server, {
      audience: ['cs', 'de', 'sk'],
      versions: [{lang: 'en'}, {lang: 'de'}, {lang: 'cs', isReady: false}],
    });

    const page = await browser.openPage(buildXliffUrl(item, 'export'));

    assert.deepEqual(listValues(page, '[name="lang"]:checked'), ['cs', 'sk']);
  });

  it('needs a language other than the original', async () => {
    const item = await createNewsletter(server);

    await downloadExport(browser, item, 'en').expect(400);
  });

  it('responds 404 to a malformed ID', async () => {
    await downloadExport(browser, {type: 'newsletter', id: 'x'}, 'de').expect(
      404,
    );
  });
});

describe('a translator’s XLIFF export', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server, {
    role: 'translator',
    languages: ['pl'],
  });

  it('offers only their languages', async () => {
    const item = await createNewsletter(server);

    const page = await browser.openPage(buildXliffUrl(item, 'export'));

    assert.deepEqual(listValues(page, '[name="lang"]'), ['pl']);
  });
});
