import {fireEvent, screen} from '@testing-library/react-native';
import {buildNewsletter} from '../../../../test/support/builders';
import {setUpTestApp} from '../../../../test/support/testApp';
import {advanceTime} from '../../../../test/support/time';
import {
  findRole,
  findText,
  pressButton,
  typeSearch,
  waitForTextRemoval,
} from '../../../../test/support/user';

const app = setUpTestApp();

const listSearchRequests = () =>
  app.backend.requests.filter(request => request.includes('q='));

beforeEach(async () => {
  app.backend.content.newsletters = [
    buildNewsletter({
      title: 'Linden harvest',
      bodyMarkdown: 'Tall **ladders**',
    }),
    buildNewsletter({title: 'Crème brûlée'}),
  ];
  await app.launch();
  await findText('Linden harvest');
});

it('lists the articles that the server finds', async () => {
  await typeSearch('ladders');

  await waitForTextRemoval('Crème brûlée');
  expect(await findText('Linden harvest')).toBeOnTheScreen();
});

it('sends one request for continuous typing', async () => {
  await typeSearch('ro');
  await typeSearch('rose');
  await typeSearch('rosehip');

  await findText('Nothing for “rosehip”');
  expect(listSearchRequests()).toEqual(['GET /newsletters?lang=en&q=rosehip']);
});

it.each(['x-', '🌿', 'ß', '"a"'])(
  'does not search for the one character of %s',
  async text => {
    await typeSearch(text);
    await advanceTime(1000);

    expect(listSearchRequests()).toEqual([]);
    expect(screen.getByText('Linden harvest')).toBeOnTheScreen();
  },
);

it('names the limit for a query over 100 characters', async () => {
  await typeSearch('a'.repeat(101));

  expect(screen.getByRole('alert')).toHaveTextContent(
    'A search can have up to 100 characters.',
  );
});

it('restores the list on "Clear search"', async () => {
  await typeSearch('rosehip');
  await findText('Nothing for “rosehip”');

  fireEvent.press(screen.getByText('Clear search'));

  expect(await findText('Linden harvest')).toBeOnTheScreen();
});

it('searches the cached list when offline', async () => {
  await app.setAirplaneMode(true);

  await typeSearch('CREME');

  await waitForTextRemoval('Linden harvest');
  expect(screen.getByText('Crème brûlée')).toBeOnTheScreen();
});

it('says that an offline search covers only the phone', async () => {
  await app.setAirplaneMode(true);

  await typeSearch('ladders');

  await findText('Nothing for “ladders”');
  expect(
    screen.getByText('Only what is on this phone was searched.'),
  ).toBeOnTheScreen();
});

describe('after a server error', () => {
  beforeEach(async () => {
    app.backend.content.newsletters.push(
      buildNewsletter({title: 'Older linden news'}),
    );
    app.backend.failureStatus = 500;
    await typeSearch('linden');
  });

  it('says that the matches cover only the phone', async () => {
    expect(await findText(/Only what is on this phone/)).toBeOnTheScreen();
  });

  it('lists the remaining matches on Retry', async () => {
    await findRole('button', 'Retry');
    app.backend.failureStatus = null;

    await pressButton('Retry');

    expect(await findText('Older linden news')).toBeOnTheScreen();
  });
});

describe('with a download', () => {
  beforeEach(async () => {
    await pressButton('Linden harvest');
    await findText('ladders');
    await pressButton('Download');
    await findRole('button', /Download again/);
    await pressButton('Back');
    await advanceTime(1000);
  });

  it('searches its body when offline', async () => {
    await app.setAirplaneMode(true);

    await typeSearch('ladders');

    await waitForTextRemoval('Crème brûlée');
    expect(await findText('Linden harvest')).toBeOnTheScreen();
  });

  it('reads no file when online', async () => {
    const readText = jest.spyOn(app.adapters.fileStorage, 'readText');

    await typeSearch('rosehip');

    await findText('Nothing for “rosehip”');
    expect(readText).not.toHaveBeenCalled();
  });
});
