import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import {
  getFieldValue,
  getText,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {createAdvice, deleteItem, unpublishItem} from '../support/factories.js';
import {editItem, getItemUrl, submitPage} from '../support/forms.js';
import {fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('a save after a concurrent editor’s change', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  let item;
  let stalePage;

  beforeEach(async () => {
    item = await createAdvice(server, {versions: [{lang: 'en'}, {lang: 'de'}]});
    stalePage = await browser.openPage(getItemUrl(item));
  });

  const saveConcurrently = fields => createAdvice(server, {...item, ...fields});
  const submitStalePage = changes => submitPage(browser, stalePage, changes);
  const fetchAnswers = lang =>
    fetchFieldValues(server, `/advice?lang=${lang}`, 'answer');
  const resolveConflict = (page, choice) =>
    submitPage(browser, page, {
      [page.$('.conflict input').attr('name')]: choice,
      intent: page.$('.conflict button').attr('value'),
      isConfirmed: 'true',
    });

  it('is stored when they changed another language', async () => {
    await saveConcurrently({lang: 'de', answer: 'Ihre'});

    await submitStalePage({'en.answer': 'Mine'});

    assert.deepEqual(await fetchAnswers('en'), ['Mine']);
  });

  it('keeps their change to another language', async () => {
    await saveConcurrently({lang: 'de', answer: 'Ihre'});

    await submitStalePage({'en.answer': 'Mine'});

    assert.deepEqual(await fetchAnswers('de'), ['Ihre']);
  });

  it('keeps their change to a shared field', async () => {
    await saveConcurrently({timeZone: 'Asia/Tokyo'});

    await submitStalePage({'en.answer': 'Mine'});

    const page = await browser.openPage(getItemUrl(item));
    assert.equal(getFieldValue(page, 'timeZone'), 'Asia/Tokyo');
  });

  it('does not restore a language that they removed', async () => {
    await editItem(browser, item, {'de.question': '', 'de.answer': ''});

    await submitStalePage({'en.answer': 'Mine'});

    assert.deepEqual(await fetchAnswers('de'), []);
  });

  it('conflicts when both changed the shared fields', async () => {
    await saveConcurrently({timeZone: 'Asia/Tokyo'});

    const page = await submitStalePage({notifyReaders: 'on'});

    assert.match(getText(page, '.conflict'), /changed the shared fields/);
  });

  it('shows their schedule as a conflict, not as an invalid time', async () => {
    await unpublishItem(server, item);
    stalePage = await browser.openPage(getItemUrl(item));
    await saveConcurrently({publishedAt: new Date('2027-07-01T07:00:00Z')});

    const page = await submitStalePage({notifyReaders: 'on'});

    assert.match(getText(page, '.conflict del'), /July/);
  });

  it('does not take their notification for a change of its own', async () => {
    const publishedAt = new Date('2027-06-01T07:00:00Z');
    await saveConcurrently({
      answer: 'Theirs',
      notifyReaders: true,
      publishedAt,
    });

    await resolveConflict(await submitStalePage({'en.answer': 'Mine'}), 'mine');

    assert.deepEqual(await fetchAnswers('en'), ['Mine']);
  });

  it('accepts simultaneous saves of different languages', async () => {
    const otherPage = await browser.openPage(getItemUrl(item));

    const responses = await Promise.all([
      submitPage(browser, otherPage, {'de.answer': 'Ihre'}),
      submitStalePage({'en.answer': 'Mine'}),
    ]);

    assert.deepEqual(
      responses.map(({status}) => status),
      [303, 303],
    );
  });

  it('accepts one of two simultaneous saves of a language', async () => {
    const otherPage = await browser.openPage(getItemUrl(item));

    const responses = await Promise.all([
      submitPage(browser, otherPage, {'en.answer': 'Theirs'}),
      submitStalePage({'en.answer': 'Mine'}),
    ]);

    assert.deepEqual(responses.map(({status}) => status).sort(), [303, 409]);
  });

  it('can store the text as a new item after a deletion', async () => {
    await deleteItem(server, item);
    const page = await submitStalePage({'en.answer': 'Mine'});

    await submitPage(browser, page, {intent: 'publish', isConfirmed: 'true'});

    assert.deepEqual(await fetchAnswers('en'), ['Mine']);
  });

  describe('to the same language', () => {
    let conflictPage;

    beforeEach(async () => {
      await saveConcurrently({
        versions: [
          {lang: 'en', answer: 'Keep it dry'},
          {lang: 'fr', answer: 'Au sec'},
        ],
      });
      conflictPage = await submitStalePage({'en.answer': 'Keep it cool'});
    });

    it('names who changed what', () => {
      assert.match(
        getText(conflictPage, '.conflict'),
        /ben@example.com changed the English text on 8 June, 14:00/,
      );
    });

    it('shows the words that differ', () => {
      assert.equal(getText(conflictPage, '.comparison del'), 'dry');
      assert.equal(getText(conflictPage, '.comparison ins'), 'cool');
    });

    it('leaves their text until the editor chooses', async () => {
      await submitPage(browser, conflictPage);

      assert.deepEqual(await fetchAnswers('en'), ['Keep it dry']);
    });

    for (const [choice, expectedAnswer] of [
      ['mine', 'Keep it cool'],
      ['theirs', 'Keep it dry'],
    ]) {
      it(`stores "${expectedAnswer}" with Keep ${choice}`, async () => {
        const response = await resolveConflict(conflictPage, choice);

        assert.equal(response.status, 303);
        assert.deepEqual(await fetchAnswers('en'), [expectedAnswer]);
      });
    }

    it('keeps a translation that they added', async () => {
      await resolveConflict(conflictPage, 'mine');

      assert.deepEqual(await fetchAnswers('fr'), ['Au sec']);
    });

    it('conflicts again if they have saved once more', async () => {
      await saveConcurrently({answer: 'Keep it dark'});

      const page = await resolveConflict(conflictPage, 'mine');

      assert.equal(getText(page, '.comparison del'), 'dark');
    });
  });

  describe('to a draft', () => {
    beforeEach(async () => {
      await unpublishItem(server, item);
      stalePage = await browser.openPage(getItemUrl(item));
    });

    it('still publishes when Publish met a conflict', async () => {
      await editItem(browser, item, {'en.answer': 'Theirs'});
      const page = await submitStalePage({
        intent: 'publish',
        'en.answer': 'Mine',
      });

      await resolveConflict(page, 'mine');

      assert.deepEqual(await fetchAnswers('en'), ['Mine']);
    });

    it('asks before Save draft changes what they have published', async () => {
      await editItem(browser, item, {intent: 'publish', isConfirmed: 'true'});

      const dialog = await submitStalePage({'de.answer': 'Meine'});

      assert.equal(getText(dialog, 'h1'), 'This advice is no longer a draft');
      assert.deepEqual(await fetchAnswers('de'), ['Because.']);
    });
  });
});
