import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {purgeDeletedItems} from '../../src/admin/content/deletedItems.js';
import {
  getText,
  listTexts,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {
  createAdvice,
  createMedia,
  createNewsletter,
  deleteItem,
} from '../support/factories.js';
import {editItem, getItemUrl} from '../support/forms.js';
import {fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('Activity', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const openActivity = (query = '') =>
    browser.openPage(`/admin/activity?${query}`);
  const undeleteItem = item =>
    browser.submitForm(`${getItemUrl(item)}/undelete`);
  const createDeletedNewsletter = async fields =>
    deleteItem(server, await createNewsletter(server, fields));

  it('lists who did what, latest first', async () => {
    const item = await createAdvice(server, {question: 'Why?'});
    await editItem(browser, item, {'de.question': 'Warum?'});

    assert.deepEqual(listTexts(await openActivity(), 'tbody tr'), [
      '8 June, 14:00 anna@example.com Edited Why? Advice · German',
      '8 June, 14:00 ben@example.com Published Why? Advice · English',
    ]);
  });

  for (const [query, expectedActions] of [
    ['action=deleted', ['Deleted']],
    ['actor=anna@example.com', ['Edited']],
    ['q=pribeh', ['Deleted', 'Published']],
  ]) {
    it(`filters by ${query}`, async () => {
      await createDeletedNewsletter({title: 'Příběh'});
      await editItem(browser, await createAdvice(server), {'en.answer': 'New'});

      assert.deepEqual(
        listTexts(await openActivity(query), '.activity-action'),
        expectedActions,
      );
    });
  }

  for (const [query, expectedRange] of [
    ['page=1', /1–20 of 1,000\+/],
    ['page=75', /1,481–1,500 of 1,500 /],
  ]) {
    it(`counts a long list as ${expectedRange} on ${query}`, async () => {
      await server.pool.query(
        `INSERT INTO activity (occurred_at, action, subject, title, detail, search_text)
         SELECT now(), 'imported', 'Members', 'members.csv', '', '' FROM generate_series(1, 1500)`,
      );

      assert.match(
        getText(await openActivity(query), '.list-footer'),
        expectedRange,
      );
    });
  }

  it('is the only list of a deleted item', async () => {
    await createDeletedNewsletter();

    const page = await browser.openPage('/admin/newsletters');

    assert.equal(getText(page, 'main h2'), 'No newsletters yet');
  });

  it('restores a deleted item as a draft', async () => {
    await undeleteItem(await createDeletedNewsletter());

    const page = await browser.openPage('/admin/newsletters');
    assert.equal(getText(page, '.badge'), 'Draft');
  });

  it('restores a deleted item under the ID that readers have saved', async () => {
    const item = await createNewsletter(server);
    const ids = await fetchFieldValues(server, '/newsletters?lang=en', 'id');
    await deleteItem(server, item);

    await undeleteItem(item);
    await editItem(browser, item, {intent: 'publish', isConfirmed: 'true'});

    assert.deepEqual(
      await fetchFieldValues(server, '/newsletters?lang=en', 'id'),
      ids,
    );
  });

  for (const [time, expectedButtons] of [
    ['2027-07-08T11:59:59Z', ['Restore']],
    ['2027-07-08T12:00:00Z', []],
  ]) {
    it(`has ${expectedButtons.length} Restore at ${time} for a deletion on 8 June`, async () => {
      await createDeletedNewsletter();

      server.clock.setTime(time);

      assert.deepEqual(
        listTexts(await openActivity(), 'tbody button'),
        expectedButtons,
      );
    });
  }

  it('does not restore an item after 30 days', async () => {
    const item = await createDeletedNewsletter();
    server.clock.setTime('2027-07-08T12:00:00Z');

    assert.equal((await undeleteItem(item)).status, 404);
  });

  it('keeps the files of an item that can be restored', async () => {
    const {path} = await createMedia(server);
    await createDeletedNewsletter({coverPath: path});
    await purgeDeletedItems(server.pool, server.clock.now(), server.config);

    const page = await browser.submitForm(`/admin${path}/delete`);

    assert.match(getText(page, '.usage-list'), /deleted but restorable/);
  });

  it('frees the files of a deleted item after 30 days', async () => {
    const {path} = await createMedia(server);
    await createDeletedNewsletter({coverPath: path});
    server.clock.setTime('2027-07-08T12:00:00Z');

    await purgeDeletedItems(server.pool, server.clock.now(), server.config);

    assert.equal(
      (await browser.submitForm(`/admin${path}/delete`)).status,
      303,
    );
  });
});
