import {act, screen} from '@testing-library/react-native';
import {
  correctNewsletter,
  launchAndDownload,
  launchAndSave,
  listDownloadFiles,
} from '../../../../test/support/articles';
import {buildNewsletter} from '../../../../test/support/builders';
import {setUpTestApp} from '../../../../test/support/testApp';
import {advanceTime, waitUntil} from '../../../../test/support/time';
import {
  findRole,
  findText,
  pressButton,
  pressRole,
  waitForTextRemoval,
} from '../../../../test/support/user';
import {downloadArticle} from '../downloadThunks';
import {toggleSaved} from '../savedSlice';

const app = setUpTestApp();

const listRequests = path =>
  app.backend.requests.filter(request => request.startsWith(`GET ${path}`));

const readDownloadFiles = () =>
  listDownloadFiles(app)
    .map(path => app.adapters.fileStorage.files.get(path))
    .join();

const TRIGGERS = {
  'at launch': () => app.restart(),
  'on foreground': () => app.returnToForeground(),
  'on reconnect': () => app.reconnectNetwork(),
};

describe.each(Object.keys(TRIGGERS))('%s', triggerName => {
  it('replaces the title of a corrected saved article', async () => {
    const newsletter = await launchAndSave(app, {title: 'Harvset'});
    await pressButton('Back');
    correctNewsletter(newsletter, {title: 'Harvest'});

    await TRIGGERS[triggerName]();
    await pressRole('checkbox', 'Saved');

    expect(await findText('Harvest')).toBeOnTheScreen();
  });

  it('removes the download of a withdrawn article', async () => {
    await launchAndDownload(app);
    await pressButton('Back');
    await advanceTime(1000);
    app.backend.content.newsletters = [];

    await TRIGGERS[triggerName]();

    await waitUntil(() => expect(listDownloadFiles(app)).toEqual([]));
  });
});

describe('a corrected download', () => {
  beforeEach(async () => {
    const newsletter = await launchAndDownload(app, {title: 'Harvest'});
    await pressButton('Back');
    await advanceTime(1000);
    jest.setSystemTime(new Date('2027-06-20T10:00:00Z'));
    correctNewsletter(newsletter, {bodyMarkdown: 'New text'});
    await app.returnToForeground();
    await waitUntil(() => expect(readDownloadFiles()).toContain('New text'));
    await app.setAirplaneMode(true);
    await pressButton('Harvest');
  });

  it('shows the new text offline', async () => {
    expect(await findText('New text')).toBeOnTheScreen();
  });

  it('keeps its expiry', async () => {
    expect(await findText(/Yours to read until 8 July/)).toBeOnTheScreen();
  });
});

describe('a withdrawn saved article', () => {
  let newsletter;

  beforeEach(async () => {
    newsletter = await launchAndSave(app, {title: 'Harvest'});
    await pressButton('Back');
    await pressRole('checkbox', 'Saved');
    await advanceTime(1000);
    app.backend.content.newsletters = [];
    await app.returnToForeground();
    await findText('No longer available');
  });

  it('is marked in Saved', async () => {
    expect(await findRole('button', 'Harvest')).toHaveTextContent(
      /No longer available/,
    );
  });

  it('loses the mark when it is published again', async () => {
    app.backend.content.newsletters = [newsletter];

    await app.returnToForeground();

    await waitForTextRemoval('No longer available');
    expect(screen.getByText('Harvest')).toBeOnTheScreen();
  });
});

it('asks for 50 articles in one request', async () => {
  await app.launch();
  await act(async () => {
    for (let index = 0; index < 60; index++) {
      app.store.dispatch(toggleSaved(buildNewsletter()));
    }
  });

  await app.returnToForeground();

  await waitUntil(() =>
    expect(
      listRequests('/newsletter-summaries').map(url => url.split(',').length),
    ).toEqual([50, 10]),
  );
});

describe('a download that News does not list', () => {
  beforeEach(async () => {
    const newsletter = buildNewsletter({lang: 'de'});
    app.backend.content.newsletters = [newsletter];
    await app.launch();
    await act(() => app.store.dispatch(downloadArticle(newsletter)));
  });

  const runRevalidation = async () => {
    await app.returnToForeground();
    await waitUntil(() =>
      expect(listRequests('/newsletter-summaries')).toHaveLength(1),
    );
    await advanceTime(1000);
  };

  it('is not requested again while it is unchanged', async () => {
    await runRevalidation();

    expect(listRequests('/newsletters/')).toEqual([]);
  });

  it.each([
    ['the 404 of a proxy', response => response.sendStatus(404)],
    ['a body of the wrong shape', response => response.json({status: 'ok'})],
  ])('is kept after %s', async (description, sendResponse) => {
    app.backend.interceptor = (request, response) => sendResponse(response);

    await runRevalidation();

    expect(listDownloadFiles(app)).toHaveLength(1);
  });

  it('gets its correction later when the first request for it fails', async () => {
    correctNewsletter(app.backend.content.newsletters[0], {
      bodyMarkdown: 'New text',
    });
    app.backend.interceptor = (request, response, next) =>
      request.path.startsWith('/newsletters/')
        ? response.sendStatus(502)
        : next();
    await runRevalidation();
    app.backend.interceptor = (request, response, next) => next();

    await app.returnToForeground();

    await waitUntil(() => expect(readDownloadFiles()).toContain('New text'));
  });
});
