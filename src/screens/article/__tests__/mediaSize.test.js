import {screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {launchOnArticle} from '../../../../test/support/articles';
import {setUpTestApp} from '../../../../test/support/testApp';
import {findText, pressButton} from '../../../../test/support/user';

const app = setUpTestApp();

const launchWithMedia = async ({url = '/media/a.jpg', ...fields}) => {
  await launchOnArticle(app, {
    bodyMarkdown: `![Barn](${url})`,
    media: [{url, displayUrl: url, width: 1600, height: 900, ...fields}],
  });
  await findText('Barn');
};

const getFrame = () => screen.getByTestId('media-frame');

const listImagePaths = () =>
  screen
    .UNSAFE_getAllByType(Image)
    .map(image => image.props.source.uri.replace(app.backend.url, ''));

it('shows a portrait photo in its own proportions', async () => {
  await launchWithMedia({width: 1000, height: 1500});

  expect(getFrame()).toHaveStyle({aspectRatio: 2 / 3});
});

it('shows a portrait video in its own proportions', async () => {
  await launchWithMedia({url: '/media/a.mp4', width: 1080, height: 1920});

  expect(getFrame()).toHaveStyle({aspectRatio: 9 / 16});
});

it('caps the height of a very tall photo', async () => {
  await launchWithMedia({width: 600, height: 6000});

  expect(getFrame()).toHaveStyle({aspectRatio: 9 / 16});
});

it('opens a capped photo through its hint', async () => {
  await launchWithMedia({width: 600, height: 6000});

  await pressButton('See the whole photo');

  expect(await findText(/Pinch to zoom/)).toBeOnTheScreen();
});

it('gives a photo of unknown size a fixed frame', async () => {
  await launchWithMedia({width: null, height: null});

  expect(getFrame()).toHaveStyle({aspectRatio: 4 / 3});
});

it('loads the display rendition of a photo', async () => {
  await launchWithMedia({displayUrl: '/media/a-display.jpg'});

  expect(listImagePaths()).toEqual(['/media/a-display.jpg']);
});

it('loads the display rendition of the cover in News and in the reader', async () => {
  await launchOnArticle(app, {
    coverUrl: '/media/a.jpg',
    coverDisplayUrl: '/media/a-display.jpg',
  });

  expect(listImagePaths()).toEqual([
    '/media/a-display.jpg',
    '/media/a-display.jpg',
  ]);
});
