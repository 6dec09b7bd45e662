import {buildAdviceEntry} from '../../../../test/support/builders';
import {readStoredItems} from '../../../../test/support/lists';
import {setUpTestApp} from '../../../../test/support/testApp';
import {
  findText,
  openMoreEntry,
  pressButton,
} from '../../../../test/support/user';

const app = setUpTestApp();

const ENTRY = buildAdviceEntry({
  question: 'How do I store tea?',
  answer: 'In its tin.',
});

beforeEach(async () => {
  app.backend.content.advice = [ENTRY];
  await app.launch();
  await findText('No newsletters yet');
});

it('opens an answer in another language than the app', async () => {
  const germanEntry = buildAdviceEntry({lang: 'de', answer: 'In der Dose.'});
  app.backend.content.advice.push(germanEntry);

  await app.tapNotification('advice', germanEntry);

  expect(await findText('In der Dose.')).toBeOnTheScreen();
});

it('requests only that answer', async () => {
  await app.tapNotification('advice', ENTRY);

  await findText('In its tin.');
  expect(
    app.backend.requests.filter(request => request.includes('/advice')),
  ).toEqual([`GET /advice/${ENTRY.id}`]);
});

it('says that a deleted answer is no longer available', async () => {
  await app.tapNotification('advice', buildAdviceEntry());

  expect(await findText('No longer available')).toBeOnTheScreen();
});

it('leads to the list on "Show all answers"', async () => {
  app.backend.content.advice.push(buildAdviceEntry({question: 'Why linden?'}));
  await app.tapNotification('advice', ENTRY);

  await pressButton('Show all answers');

  expect(await findText('Why linden?')).toBeOnTheScreen();
});

it.each([
  [{isOffline: true}, 'Connect to read'],
  [{failureStatus: 500}, 'Something went wrong'],
])('loads on Retry after %p', async (switches, failureTitle) => {
  Object.assign(app.backend, switches);
  await app.tapNotification('advice', ENTRY);
  await findText(failureTitle);
  Object.assign(app.backend, {isOffline: false, failureStatus: null});

  await pressButton('Retry');

  expect(await findText('In its tin.')).toBeOnTheScreen();
});

describe('a cached answer', () => {
  beforeEach(async () => {
    await openMoreEntry('Advice');
    await findText('How do I store tea?');
    await app.restart();
  });

  it('opens offline', async () => {
    await app.setAirplaneMode(true);

    await app.tapNotification('advice', ENTRY);

    expect(await findText('In its tin.')).toBeOnTheScreen();
  });

  it('leaves the cache when it turns out to be withdrawn', async () => {
    app.backend.content.advice = [];

    await app.tapNotification('advice', ENTRY);

    await findText('No longer available');
    expect(readStoredItems(app, 'advice.en')).toEqual([]);
  });
});
