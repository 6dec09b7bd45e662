import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import {
  getText,
  listTexts,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {createMedia, createNewsletter} from '../support/factories.js';
import {editItem, getItemUrl, submitPage} from '../support/forms.js';
import {fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('History', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  let item;

  beforeEach(async () => {
    item = await createNewsletter(server, {
      versions: [
        {lang: 'en', title: 'Ten days in June'},
        {lang: 'de', title: 'Zehn Tage'},
      ],
    });
  });

  const openHistory = (query = '') =>
    browser.openPage(`${getItemUrl(item)}/history?${query}`);
  const restoreVersion = async query =>
    submitPage(browser, await openHistory(query));
  const fetchValues = (lang, field) =>
    fetchFieldValues(server, `/newsletters?lang=${lang}`, field);
  const addAndRemoveCover = async () => {
    const {path} = await createMedia(server);
    await editItem(browser, item, {coverPath: path});
    await editItem(browser, item, {coverPath: ''});
    return path;
  };

  it('lists who saved what and when, latest first', async () => {
    server.clock.setTime('2027-06-08T13:30:00Z');
    await editItem(browser, item, {'de.title': 'Elf Tage'});

    assert.deepEqual(listTexts(await openHistory(), '.revision-list a'), [
      '15:30 Edited German anna@example.com Current',
      '14:00 Published ben@example.com',
    ]);
  });

  for (const [changes, expectedDescription] of [
    [{'fr.title': 'Dix jours'}, 'Added French'],
    [{'de.title': '', 'de.bodyMarkdown': ''}, 'Removed German'],
    [{'de.isReady': 'false'}, 'Marked German as in progress'],
    [
      {'en.topic': 'Tea', notifyReaders: 'on', isConfirmed: 'true'},
      'Edited English; changed the notification',
    ],
  ]) {
    it(`describes a save as "${expectedDescription}"`, async () => {
      await editItem(browser, item, changes);

      assert.equal(
        getText(await openHistory(), '[aria-current] strong'),
        expectedDescription,
      );
    });
  }

  it('omits a save that changed nothing', async () => {
    await editItem(browser, item);

    assert.deepEqual(listTexts(await openHistory(), '.revision-list strong'), [
      'Published',
    ]);
  });

  it('continues on a second page', async () => {
    for (let number = 1; number <= 50; number++) {
      await createNewsletter(server, {...item, title: `Title ${number}`});
    }

    assert.deepEqual(
      listTexts(await openHistory('page=2'), '.revision-list strong'),
      ['Published'],
    );
  });

  it('compares a version with the one before it, word by word', async () => {
    await editItem(browser, item, {'en.title': 'Ten days in July'});

    const page = await openHistory();

    assert.equal(getText(page, '.comparison del'), 'June');
    assert.equal(getText(page, '.comparison ins'), 'July');
  });

  it('restores an overwritten text for readers', async () => {
    await editItem(browser, item, {'en.title': 'Oops'});

    await restoreVersion('revision=1&unit=en');

    assert.deepEqual(await fetchValues('en', 'title'), ['Ten days in June']);
  });

  it('restores one language only', async () => {
    await editItem(browser, item, {'en.title': 'Oops', 'de.title': 'Elf Tage'});

    await restoreVersion('revision=1&unit=en');

    assert.deepEqual(await fetchValues('de', 'title'), ['Elf Tage']);
  });

  it('ends Outdated by restoring the text that was translated', async () => {
    await editItem(browser, item, {'en.title': 'Oops'});

    await restoreVersion('revision=1&unit=en');

    const page = await browser.openPage('/admin/newsletters');
    assert.equal(getText(page, '.coverage strong'), '2 of 25 ready');
  });

  it('restores a removed language', async () => {
    await editItem(browser, item, {'de.title': '', 'de.bodyMarkdown': ''});

    await restoreVersion('revision=1&unit=de');

    assert.deepEqual(await fetchValues('de', 'title'), ['Zehn Tage']);
  });

  it('restores the cover', async () => {
    const coverPath = await addAndRemoveCover();

    await restoreVersion('revision=2&unit=shared');

    assert.deepEqual(await fetchValues('en', 'coverUrl'), [coverPath]);
  });

  it('says so when a version’s image has been deleted', async () => {
    const coverPath = await addAndRemoveCover();
    await browser.submitForm(`/admin${coverPath}/delete`);

    const page = await restoreVersion('revision=2&unit=shared');

    assert.match(
      getText(page, 'main'),
      /cannot be restored.*no longer in the media library/,
    );
  });

  it('does not restore over a save that the editor has not seen', async () => {
    await editItem(browser, item, {'en.title': 'Oops'});
    const page = await openHistory('revision=1&unit=en');
    await createNewsletter(server, {...item, title: 'Rewritten'});

    const response = await submitPage(browser, page);

    assert.match(
      getText(response, 'main'),
      /Not restored: ben@example.com has changed/,
    );
  });

  it('says so when the restored version is hidden from readers', async () => {
    await editItem(browser, item, {'de.isReady': 'false'});
    await editItem(browser, item, {'de.isReady': 'true'});

    await restoreVersion('revision=2&unit=de');

    assert.equal(
      getText(await browser.openPage(getItemUrl(item)), '.toast'),
      'Restored. In progress and hidden from readers: German',
    );
  });

  it('calls nothing in the first version unchanged', async () => {
    assert.doesNotMatch(
      getText(await openHistory(), '.comparison'),
      /unchanged/,
    );
  });
});
