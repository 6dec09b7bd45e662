import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {strToU8, zipSync} from 'fflate';
import {getText, setUpSignedInBrowser} from '../support/backOffice.js';
import {
  createAdvice,
  createEvent,
  createNewsletter,
  createTestimonial,
} from '../support/factories.js';
import {setUpTestServer} from '../support/testServer.js';
import {
  checkFiles,
  importFiles,
  submitReport,
  translateItem,
} from '../support/xliffRequests.js';

const GERMAN = {Harvest: 'Ernte', Text: 'Inhalt'};

describe('an XLIFF import', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);

  const listGermanItems = async path =>
    (await server.client.get(`${path}?lang=de`)).body.items;

  const checkGerman = async (item, translations = GERMAN) =>
    checkFiles(browser, item, {
      'de.xlf': await translateItem(browser, item, 'de', translations),
    });

  it('stores nothing until its report is confirmed', async () => {
    const report = await checkGerman(await createNewsletter(server));

    assert.equal(getText(report, 'main h2'), '1 of 1 file can be imported');
    assert.deepEqual(await listGermanItems('/newsletters'), []);
  });

  it('shows a ready language to readers', async () => {
    await submitReport(
      browser,
      await checkGerman(await createNewsletter(server)),
    );

    const [newsletter] = await listGermanItems('/newsletters');
    assert.equal(newsletter.title, 'Ernte');
  });

  it('hides a language that the editor keeps in progress', async () => {
    const report = await checkGerman(await createNewsletter(server));

    const {status} = await submitReport(browser, report, {state: 'inProgress'});

    assert.equal(status, 303);
    assert.deepEqual(await listGermanItems('/newsletters'), []);
  });

  it('translates a testimonial', async () => {
    const item = await createTestimonial(server, {text: 'Lovely *tea*'});

    await submitReport(
      browser,
      await checkGerman(item, {'Lovely *tea*': 'Feiner *Tee*'}),
    );

    const [testimonial] = await listGermanItems('/testimonials');
    assert.equal(testimonial.text, 'Feiner *Tee*');
  });

  it('keeps the paragraphs and line breaks of an answer', async () => {
    const item = await createAdvice(server, {answer: 'One\nTwo\n\nThree'});

    await submitReport(
      browser,
      await checkGerman(item, source =>
        source.replace(/One|Two|Three/g, '$&!'),
      ),
    );

    const [advice] = await listGermanItems('/advice');
    assert.equal(advice.answer, 'One!\nTwo!\n\nThree!');
  });

  it('translates the link labels of an event', async () => {
    const url = 'https://example.com/join';
    const item = await createEvent(server, {
      registrationLinks: [{label: 'Join', url}],
    });

    await submitReport(
      browser,
      await checkGerman(item, source => source.replace('Join', 'Anmelden')),
    );

    const [event] = await listGermanItems('/events');
    assert.deepEqual(event.registrationLinks, [{label: 'Anmelden', url}]);
  });

  it('reads the XLIFF files of a ZIP archive, and no others', async () => {
    const item = await createNewsletter(server);
    const archive = zipSync({
      'done/de.xlf': strToU8(await translateItem(browser, item, 'de', GERMAN)),
      '__MACOSX/done/._de.xlf': strToU8('metadata'),
      'invoice.pdf': strToU8('%PDF'),
    });

    const report = await checkFiles(browser, item, {'done.zip': archive});

    assert.equal(getText(report, 'main h2'), '1 of 1 file can be imported');
  });

  it('accepts a regional language tag', async () => {
    const item = await createNewsletter(server);
    const xml = await translateItem(browser, item, 'de', GERMAN);

    await importFiles(browser, item, {
      'de.xlf': xml.replace('"de"', '"de-AT"'),
    });

    assert.equal((await listGermanItems('/newsletters')).length, 1);
  });

  it('does not overwrite a language that changed after the report', async () => {
    const item = await createNewsletter(server);
    const report = await checkGerman(item);
    await createNewsletter(server, {
      id: item.id,
      versions: [{lang: 'en'}, {lang: 'de', title: 'Lese'}],
    });

    const response = await submitReport(browser, report);

    assert.equal(response.status, 409);
    assert.match(
      getText(response, '[data-message]'),
      /ben@example\.com has just changed German/,
    );
  });

  it('succeeds again when it is retried', async () => {
    const report = await checkGerman(await createNewsletter(server));
    await submitReport(browser, report);

    const {status} = await submitReport(browser, report);

    assert.equal(status, 303);
  });

  it('asks for a review before a claim reaches readers', async () => {
    const report = await checkGerman(await createNewsletter(server), {
      ...GERMAN,
      Text: 'Gegen Diabetes.',
    });

    const review = await submitReport(browser, report);

    assert.equal(getText(review, 'mark'), 'Diabetes');
    assert.deepEqual(await listGermanItems('/newsletters'), []);
  });

  it('stores a claim once it is reviewed', async () => {
    const report = await checkGerman(await createNewsletter(server), {
      ...GERMAN,
      Text: 'Gegen Diabetes.',
    });
    const review = await submitReport(browser, report);

    await submitReport(browser, report, {
      claimReview: review.$('[name="claimReview"]').val(),
    });

    assert.equal((await listGermanItems('/newsletters')).length, 1);
  });

  it('is recorded in History', async () => {
    const item = await createNewsletter(server);

    await submitReport(browser, await checkGerman(item));

    const page = await browser.openPage(
      `/admin/newsletters/${item.id}/history`,
    );
    assert.match(getText(page, 'main'), /Imported German ?anna@example\.com/);
  });

  it('is recorded in Activity', async () => {
    await submitReport(
      browser,
      await checkGerman(await createNewsletter(server)),
    );

    const page = await browser.openPage('/admin/activity');
    assert.match(getText(page, 'main'), /XLIFF, German/);
  });
});

describe('a translator’s XLIFF import', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server, {
    role: 'translator',
    languages: ['de'],
  });

  const checkGermanAndFrench = async () => {
    const item = await createNewsletter(server);
    const xml = await translateItem(browser, item, 'de', GERMAN);
    return checkFiles(browser, item, {
      'de.xlf': xml,
      'fr.xlf': xml.replace('"de"', '"fr"'),
    });
  };

  it('stores their own language', async () => {
    await submitReport(browser, await checkGermanAndFrench());

    const {body} = await server.client.get('/newsletters?lang=de');
    assert.equal(body.items[0].title, 'Ernte');
  });

  it('names a file of another language', async () => {
    const report = await checkGermanAndFrench();

    assert.match(
      getText(report, 'tbody tr:first-child'),
      /French is not one of your languages/,
    );
  });

  it('is denied when the form is altered to hold another language', async () => {
    const {status} = await submitReport(browser, await checkGermanAndFrench(), {
      lang: 'fr',
      'fr.title': 'Récolte',
      'fr.sourceRevision': 1,
    });

    assert.equal(status, 403);
  });
});
