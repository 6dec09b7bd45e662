import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {deleteExpiredRows} from '../../src/expiredRows.js';
import {getText, setUpSignedInBrowser} from '../support/backOffice.js';
import {dumpDatabase} from '../support/database.js';
import {
  createMedia,
  createNewsletter,
  createTestimonial,
  deleteItem,
} from '../support/factories.js';
import {editItem, getItemUrl, submitPage} from '../support/forms.js';
import {fetchItems} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('erasing a testimonial', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const eraseItem = item => browser.submitForm(`${getItemUrl(item)}/erase`);
  const fetchStatus = async path => (await browser.agent.get(path)).status;

  it('removes it from the API', async () => {
    await eraseItem(await createTestimonial(server));

    assert.deepEqual(await fetchItems(server, '/testimonials?lang=en'), []);
  });

  it('leaves neither its texts nor its author in any table', async () => {
    const item = await createTestimonial(server, {
      authorName: 'Clara Novak',
      versions: [
        {lang: 'en', text: 'Quince cured me'},
        {lang: 'de', text: 'Quitte'},
      ],
    });
    await editItem(browser, item, {'en.text': 'Rhubarb'});
    assert.match(await dumpDatabase(server), /Quince/);

    await eraseItem(item);

    assert.doesNotMatch(
      await dumpDatabase(server),
      /quince|quitte|rhubarb|novak/i,
    );
  });

  it('is recorded in Activity as irreversible', async () => {
    await eraseItem(await createTestimonial(server));

    const page = await browser.openPage('/admin/activity');

    assert.match(
      getText(page, 'tbody tr:first-child'),
      /anna@example.com Erased A testimonial .*Consent withdrawn Cannot be restored/,
    );
  });

  for (const rendition of ['path', 'thumbnailPath']) {
    it(`stops serving its photo’s ${rendition}`, async () => {
      const photo = await createMedia(server);

      await eraseItem(
        await createTestimonial(server, {photoPaths: [photo.path]}),
      );

      assert.equal(await fetchStatus(photo[rendition]), 404);
    });
  }

  it('stops serving a photo that only an earlier version had', async () => {
    const {path} = await createMedia(server);
    const item = await createTestimonial(server, {photoPaths: [path]});
    await editItem(browser, item, {photoPaths: []});

    await eraseItem(item);

    assert.equal(await fetchStatus(path), 404);
  });

  it('names a photo that remains, and what uses it', async () => {
    const {path} = await createMedia(server, {originalName: 'teapot.jpg'});
    await createNewsletter(server, {title: 'Harvest', coverPath: path});

    const page = await eraseItem(
      await createTestimonial(server, {photoPaths: [path]}),
    );

    assert.equal(
      getText(page, 'main .panel'),
      'teapot.jpg Still used by: Harvest Newsletter',
    );
  });

  it('happens automatically 30 days after a deletion', async () => {
    const {path} = await createMedia(server);
    await deleteItem(
      server,
      await createTestimonial(server, {photoPaths: [path]}),
    );
    server.clock.setTime('2027-07-08T12:00:00Z');

    await deleteExpiredRows(server);

    assert.equal(await fetchStatus(path), 404);
  });

  it('names a photo that remains in Activity', async () => {
    const {path} = await createMedia(server, {originalName: 'teapot.jpg'});
    await createNewsletter(server, {coverPath: path});

    await eraseItem(await createTestimonial(server, {photoPaths: [path]}));

    assert.match(
      getText(await browser.openPage('/admin/activity'), 'tbody'),
      /Kept teapot.jpg, of an erased testimonial/,
    );
  });

  it('is offered in Activity once it is deleted', async () => {
    const {path} = await createMedia(server);
    await deleteItem(
      server,
      await createTestimonial(server, {photoPaths: [path]}),
    );
    const {$} = await browser.openPage('/admin/activity');

    await submitPage(
      browser,
      await browser.openPage($('a:contains(Erase)').attr('href')),
    );

    assert.equal(await fetchStatus(path), 404);
  });

  it('is not undone by a form that was still open', async () => {
    const item = await createTestimonial(server, {authorName: 'Clara Novak'});
    const stalePage = await browser.openPage(getItemUrl(item));
    await eraseItem(item);

    const page = await submitPage(browser, stalePage);

    assert.equal(getText(page, 'h1'), 'This testimonial was erased');
    assert.doesNotMatch(page.text, /Novak/);
  });
});
