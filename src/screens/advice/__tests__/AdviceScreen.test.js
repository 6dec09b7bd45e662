import {screen} from '@testing-library/react-native';
import {buildAdviceEntry} from '../../../../test/support/builders';
import {setUpTestApp} from '../../../../test/support/testApp';
import {
  findText,
  openMoreEntry,
  pressButton,
  pressRole,
  typeSearch,
  waitForTextRemoval,
} from '../../../../test/support/user';

const app = setUpTestApp();

beforeEach(async () => {
  app.backend.content.advice = [
    buildAdviceEntry({question: 'How do I store tea?', answer: 'In its tin.'}),
    buildAdviceEntry({question: 'Can I refill a bottle?', answer: 'Yes.'}),
  ];
  await app.launch();
  await openMoreEntry('Advice');
  await findText('How do I store tea?');
});

it('expands a question to its answer', async () => {
  await pressButton('How do I store tea?');

  expect(screen.getByText('In its tin.')).toBeOnTheScreen();
});

it('collapses the answer on a second press', async () => {
  await pressButton('How do I store tea?');
  await pressButton('How do I store tea?');

  expect(screen.queryByText('In its tin.')).not.toBeOnTheScreen();
});

it("sets answers in the reader's font size", async () => {
  await pressButton('Text size');
  await pressButton('Text size');

  await pressButton('How do I store tea?');

  expect(screen.getByText('In its tin.')).toHaveStyle({fontSize: 21.25});
});

it('sets a question as large as its Large answer', async () => {
  await pressButton('Text size');
  await pressButton('Text size');

  expect(screen.getByText('How do I store tea?')).toHaveStyle({
    fontSize: 21.25,
  });
});

it('opens the support page on "Ask a question"', async () => {
  await pressRole('link', 'Ask a question');

  expect(app.adapters.browser.openedUrls).toEqual([app.config.supportUrl]);
});

describe.each([
  ['online', false],
  ['offline', true],
])('a search %s', (connectivity, isOffline) => {
  beforeEach(() => app.setAirplaneMode(isOffline));

  it('finds a word of an answer', async () => {
    await typeSearch('its tin');

    await waitForTextRemoval('Can I refill a bottle?');
    expect(screen.getByText('How do I store tea?')).toBeOnTheScreen();
  });

  it('offers "Ask a question" when it finds nothing', async () => {
    await typeSearch('rosehip');

    await findText('Nothing for “rosehip”');
    expect(screen.getByText('Ask a question')).toBeOnTheScreen();
  });
});

it('keeps the search field mounted, and so focused, when the results change', async () => {
  const searchField = screen.getByRole('searchbox');

  await typeSearch('rosehip');

  await findText('Nothing for “rosehip”');
  expect(searchField).toBeOnTheScreen();
});

it('shows the disclaimer', () => {
  expect(
    screen.getByText('For health advice, consult a qualified professional.'),
  ).toBeOnTheScreen();
});
