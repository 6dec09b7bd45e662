import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  getText,
  listTexts,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {createAdvice, createNewsletter} from '../support/factories.js';
import {editItem, getItemUrl, submitPage} from '../support/forms.js';
import {fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

const CLAIM = 'It is good for diabetes.';
const PUBLICATION = {intent: 'publish', isConfirmed: 'true'};

describe('the review of a claim', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const listQuotations = dialog => listTexts(dialog, '.claim-list li p');
  const readReview = ({$}) => ({
    claimReview: $('[name="claimReview"]').attr('value'),
  });
  const fetchAnswers = () =>
    fetchFieldValues(server, '/advice?lang=en', 'answer');
  const createReviewedAdvice = async () => {
    const item = await createAdvice(server);
    const dialog = await editItem(browser, item, {'en.answer': CLAIM});
    await editItem(browser, item, {'en.answer': CLAIM, ...readReview(dialog)});
    return item;
  };

  for (const [description, fields, changes] of [
    ['publishing', {publishedAt: null, answer: CLAIM}, PUBLICATION],
    ['a live edit', {}, {'en.answer': `Yes. ${CLAIM}`}],
    [
      'an edit of a scheduled item',
      {publishedAt: new Date('2027-07-01')},
      {'en.answer': CLAIM},
    ],
    [
      'marking a translation ready',
      {
        originalLang: 'de',
        versions: [{lang: 'de'}, {lang: 'en', answer: CLAIM, isReady: false}],
      },
      {'en.isReady': 'true'},
    ],
  ]) {
    it(`is required for ${description}`, async () => {
      const dialog = await editItem(
        browser,
        await createAdvice(server, fields),
        changes,
      );

      assert.deepEqual(listQuotations(dialog), [`“${CLAIM}”`]);
    });
  }

  it('is required for restoring a version', async () => {
    const item = await createAdvice(server, {publishedAt: null, answer: CLAIM});
    await editItem(browser, item, {
      ...PUBLICATION,
      'en.answer': 'It is tasty.',
    });
    const page = await browser.openPage(
      `${getItemUrl(item)}/history?revision=1`,
    );

    assert.deepEqual(listQuotations(await submitPage(browser, page)), [
      `“${CLAIM}”`,
    ]);
  });

  it('finds a term that Markdown formatting splits', async () => {
    const dialog = await editItem(browser, await createNewsletter(server), {
      'en.bodyMarkdown': '## Tea\n\nIt is good for **dia**betes.',
    });

    assert.deepEqual(listQuotations(dialog), [`“${CLAIM}”`]);
  });

  it('is not required for a draft', async () => {
    const item = await createAdvice(server, {publishedAt: null});

    const response = await editItem(browser, item, {'en.answer': CLAIM});

    assert.equal(response.status, 303);
  });

  it('keeps the text from readers until it is given', async () => {
    const item = await createAdvice(server, {answer: 'It is tasty.'});

    await editItem(browser, item, {'en.answer': CLAIM, isConfirmed: 'true'});

    assert.deepEqual(await fetchAnswers(), ['It is tasty.']);
  });

  it('lets the text reach readers', async () => {
    await createReviewedAdvice();

    assert.deepEqual(await fetchAnswers(), [CLAIM]);
  });

  it('covers only the sentences that were shown', async () => {
    const item = await createAdvice(server);
    const review = readReview(
      await editItem(browser, item, {'en.answer': CLAIM}),
    );

    const dialog = await editItem(browser, item, {
      'en.answer': 'It ends diabetes.',
      ...review,
    });

    assert.deepEqual(listQuotations(dialog), ['“It ends diabetes.”']);
  });

  it('is required again only for new sentences', async () => {
    const item = await createReviewedAdvice();

    const dialog = await editItem(browser, item, {
      'en.answer': `${CLAIM} It ends diabetes.`,
    });

    assert.deepEqual(listQuotations(dialog), ['“It ends diabetes.”']);
  });

  it('is recorded in Activity with its reviewer', async () => {
    await createReviewedAdvice();

    const page = await browser.openPage('/admin/activity');

    assert.match(
      getText(page, 'tbody tr:first-child'),
      /anna@example.com.*Claim wording reviewed/,
    );
  });

  it('is recorded in History with its sentence', async () => {
    const item = await createReviewedAdvice();

    const page = await browser.openPage(`${getItemUrl(item)}/history`);

    assert.ok(
      getText(page, 'main').includes(
        `Wording reviewed in this save “${CLAIM}”`,
      ),
    );
  });
});
