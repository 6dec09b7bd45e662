import {setUpTestApp} from '../../../test/support/testApp';
import {findText, pressButton} from '../../../test/support/user';
import * as newsList from '../../screens/news/useNewsList';

const app = setUpTestApp();

const RENDER_ERROR = new Error('Render failed.');

let renderSpy;

beforeEach(async () => {
  // React logs each error that a boundary catches.
  console.error.mockImplementation(() => {});
  renderSpy = jest.spyOn(newsList, 'useNewsList').mockImplementation(() => {
    throw RENDER_ERROR;
  });
  await app.launch();
});

afterEach(() => renderSpy.mockRestore());

it('shows an error screen in place of a screen that failed to render', async () => {
  expect(await findText('Something went wrong')).toBeOnTheScreen();
});

it('reports the error', () => {
  expect(app.adapters.crashReporter.errors).toEqual([RENDER_ERROR]);
});

it('hides the splash screen when the first screen fails', () => {
  expect(app.adapters.splashScreen.isVisible).toBe(false);
});

it('opens News on Retry', async () => {
  renderSpy.mockRestore();

  await pressButton('Retry');

  expect(await findText('No newsletters yet')).toBeOnTheScreen();
});
