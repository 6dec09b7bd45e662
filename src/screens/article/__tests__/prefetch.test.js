import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  correctNewsletter,
  listDownloadFiles,
  waitForArticleRequest,
} from '../../../../test/support/articles';
import {buildNewsletter} from '../../../../test/support/builders';
import {setUpTestApp} from '../../../../test/support/testApp';
import {advanceTime} from '../../../../test/support/time';
import {
  findRole,
  findText,
  pressButton,
  pullToRefresh,
} from '../../../../test/support/user';

const app = setUpTestApp();

let newsletters;

beforeEach(async () => {
  newsletters = [1, 2, 3, 4, 5, 6].map(number =>
    buildNewsletter({title: `Title ${number}`, bodyMarkdown: `Body ${number}`}),
  );
  app.backend.content.newsletters = newsletters;
  await app.launch();
  await waitForArticleRequest(app, newsletters[4]);
});

it('opens the fifth article of News without waiting for the server', async () => {
  app.backend.delayMs = 60_000;

  await pressButton('Title 5');

  expect(screen.getByText('Body 5')).toBeOnTheScreen();
});

it('does not prefetch the sixth article', () => {
  expect(app.backend.requests).not.toContain(
    `GET /newsletters/${newsletters[5].id}`,
  );
});

it('loads another article between the touch and its release', async () => {
  const row = await findRole('button', 'Title 6');
  await act(async () => fireEvent(row, 'pressIn', {nativeEvent: {}}));
  await waitForArticleRequest(app, newsletters[5]);
  app.backend.delayMs = 60_000;

  await pressButton('Title 6');

  expect(screen.getByText('Body 6')).toBeOnTheScreen();
});

it('prefetches again when a refresh of News reports a correction', async () => {
  correctNewsletter(newsletters[0], {bodyMarkdown: 'Corrected'});
  app.backend.requests.length = 0;
  await pullToRefresh();
  await waitForArticleRequest(app, newsletters[0]);
  app.backend.delayMs = 60_000;

  await pressButton('Title 1');

  expect(screen.getByText('Corrected')).toBeOnTheScreen();
});

it('replaces a prefetched body that was corrected before it opened', async () => {
  correctNewsletter(newsletters[0], {bodyMarkdown: 'Corrected'});

  await pressButton('Title 1');

  expect(await findText('Corrected')).toBeOnTheScreen();
});

it('does not open a prefetched body in airplane mode', async () => {
  await app.setAirplaneMode(true);

  await pressButton('Title 1');

  expect(await findText('Connect to read')).toBeOnTheScreen();
});

it('does not open a prefetched body while News shows Offline', async () => {
  app.backend.isOffline = true;
  await pullToRefresh();
  await findText('Offline');
  await advanceTime(100);

  await pressButton('Title 1');

  expect(await findText('Connect to read')).toBeOnTheScreen();
});

it('writes no prefetched body to the phone', () => {
  expect(listDownloadFiles(app)).toEqual([]);
});

it('leaves prefetched articles unread', () => {
  expect(screen.getAllByLabelText('Unread')).toHaveLength(6);
});
