import {
  buildAdviceEntry,
  buildEvent,
  buildNewsletter,
} from '../../../test/support/builders';
import {setUpTestApp} from '../../../test/support/testApp';
import {
  findRole,
  findText,
  openMoreEntry,
  openTab,
  pressButton,
} from '../../../test/support/user';

const app = setUpTestApp();

const NEWSLETTER = buildNewsletter({bodyMarkdown: 'The valley blossoms.'});
const EVENT = buildEvent({title: 'Garden picnic'});
const ADVICE_ENTRY = buildAdviceEntry({answer: 'Steep it for five minutes.'});

const findNewsSearch = () => findRole('searchbox', 'Search articles');

beforeEach(() => {
  app.backend.content.newsletters = [NEWSLETTER];
  app.backend.content.events = [EVENT];
  app.backend.content.advice = [ADVICE_ENTRY];
});

describe.each([
  ['news', NEWSLETTER, 'The valley blossoms.'],
  ['events', EVENT, 'Garden picnic'],
  ['advice', ADVICE_ENTRY, 'Steep it for five minutes.'],
])('a notification of the topic %s', (topic, item, expectedText) => {
  it('opens its target from another screen', async () => {
    await app.launch();
    await openTab('Testimonials');
    await openMoreEntry('Help');

    await app.tapNotification(topic, item);

    expect(await findText(expectedText)).toBeOnTheScreen();
  });

  it('opens its target on a cold start', async () => {
    await app.tapNotification(topic, item);

    await app.launch();

    expect(await findText(expectedText)).toBeOnTheScreen();
  });
});

it('returns to News from an article that opened on a cold start', async () => {
  await app.tapNotification('news', NEWSLETTER);
  await app.launch();

  await pressButton('Back');

  expect(await findNewsSearch()).toBeOnTheScreen();
});

it('returns to the article that was open before the tap', async () => {
  const laterNewsletter = buildNewsletter({bodyMarkdown: 'Honey is back.'});
  app.backend.content.newsletters.push(laterNewsletter);
  await app.launch();
  await app.tapNotification('news', NEWSLETTER);
  await app.tapNotification('news', laterNewsletter);
  await findText('Honey is back.');

  await pressButton('Back');

  expect(await findText('The valley blossoms.')).toBeOnTheScreen();
});

it('opens the target only after the first-launch screens', async () => {
  await app.tapNotification('news', NEWSLETTER);
  await app.launch({isFirstLaunch: true});

  await pressButton('I understand');
  await pressButton('Not now');

  expect(await findText('The valley blossoms.')).toBeOnTheScreen();
});
