import {fireEvent, screen} from '@testing-library/react-native';
import {launchOnArticle} from '../../../../test/support/articles';
import {setUpTestApp} from '../../../../test/support/testApp';
import {tapRole} from '../../../../test/support/touch';
import {findRole, findText, pressButton} from '../../../../test/support/user';

const app = setUpTestApp();

const getPlayer = () =>
  screen.getByTestId('video-player', {includeHiddenElements: true});

describe('a photo', () => {
  const launchWithPhoto = async () => {
    await launchOnArticle(app, {bodyMarkdown: '![Barn](/media/a.jpg)'});
    await findText('Barn');
    return screen.getByTestId('article-photo');
  };

  it('opens in the viewer at its position', async () => {
    await launchOnArticle(app, {
      bodyMarkdown: '![Barn](/media/a.jpg)\n\n![Lake](/media/b.jpg)',
    });

    await pressButton('Enlarge photo Lake');

    expect(await findText('2 of 2')).toBeOnTheScreen();
  });

  it('returns to the article when the viewer closes', async () => {
    await launchWithPhoto();
    await pressButton('Enlarge photo Barn');

    await pressButton('Close');

    expect(await findRole('button', 'Text size')).toBeOnTheScreen();
  });

  it('loads again on a press after a failure', async () => {
    fireEvent(await launchWithPhoto(), 'error');

    await pressButton('This photo didn’t load. Tap to try again.');

    expect(screen.getByTestId('article-photo')).toBeOnTheScreen();
  });

  it('stays when the connection is lost after it loaded', async () => {
    fireEvent(await launchWithPhoto(), 'load');

    await app.setAirplaneMode(true);

    expect(screen.getByTestId('article-photo')).toBeOnTheScreen();
  });
});

it('does not enlarge the cover on a double tap of the lead card', async () => {
  await launchOnArticle(app, {title: 'Harvest', coverUrl: '/media/a.jpg'});
  await pressButton('Back');

  await tapRole('button', 'Harvest');
  await tapRole('button', 'Enlarge photo', {delayMs: 150});

  expect(screen.queryByText(/Pinch to zoom/)).not.toBeOnTheScreen();
});

describe('a video', () => {
  it('mounts no player before a press', async () => {
    await launchOnArticle(app, {
      bodyMarkdown: '![](/media/a.mp4)',
      videoUrls: ['/media/a.mp4'],
    });

    await findRole('button', 'Play video');
    expect(screen.queryByTestId('video-player')).not.toBeOnTheScreen();
  });

  it('plays inline', async () => {
    await launchOnArticle(app, {bodyMarkdown: '![](/media/a.mp4)'});

    await pressButton('Play video');

    expect(getPlayer().props).toMatchObject({
      url: `${app.backend.url}/media/a.mp4`,
      isPaused: false,
    });
  });

  it('follows the body when only videoUrls has it', async () => {
    await launchOnArticle(app, {
      bodyMarkdown: 'Body text',
      videoUrls: ['/media/b.mp4'],
    });

    await pressButton('Play video');

    expect(getPlayer()).toHaveProp('url', `${app.backend.url}/media/b.mp4`);
  });

  it('pauses when another screen opens', async () => {
    await launchOnArticle(app, {
      bodyMarkdown: '![](/media/a.mp4)\n\n![Barn](/media/a.jpg)',
    });
    await pressButton('Play video');

    await pressButton('Enlarge photo Barn');

    expect(getPlayer()).toHaveProp('isPaused', true);
  });

  it('pauses when the app leaves the foreground', async () => {
    await launchOnArticle(app, {bodyMarkdown: '![](/media/a.mp4)'});
    await pressButton('Play video');

    await app.changeAppState('background');

    expect(getPlayer()).toHaveProp('isPaused', true);
  });

  it('keeps playing when the font size changes', async () => {
    await launchOnArticle(app, {bodyMarkdown: '![](/media/a.mp4)'});
    await pressButton('Play video');

    await pressButton('Text size');
    await pressButton('Text size');

    expect(getPlayer()).toHaveProp('isPaused', false);
  });

  it('offers a retry when it fails', async () => {
    await launchOnArticle(app, {bodyMarkdown: '![](/media/a.mp4)'});
    await pressButton('Play video');

    fireEvent(getPlayer(), 'error');

    expect(
      screen.getByText('This video didn’t load. Tap to try again.'),
    ).toBeOnTheScreen();
  });
});
