import {setUpTestApp} from '../../../test/support/testApp';
import {
  findRole,
  findText,
  openMoreEntry,
  openTab,
  pressButton,
} from '../../../test/support/user';
import HelpScreen from '../../screens/more/HelpScreen';
import NewsScreen from '../../screens/news/NewsScreen';

jest.mock('../../screens/more/HelpScreen');
jest.mock('../../screens/news/NewsScreen');

const app = setUpTestApp();

const RENDER_ERROR = new Error('Render failed.');

const throwRenderError = () => {
  throw RENDER_ERROR;
};

beforeEach(async () => {
  // React logs each error that a boundary catches.
  console.error.mockImplementation(() => {});
  NewsScreen.mockImplementation(throwRenderError);
  HelpScreen.mockImplementation(throwRenderError);
  await app.launch();
});

it('shows an error state instead of a screen that failed to render', async () => {
  expect(await findText('Something went wrong')).toBeOnTheScreen();
});

it('reports the error', () => {
  expect(app.adapters.crashReporter.errors).toEqual([RENDER_ERROR]);
});

it('hides the splash screen when the first screen fails', () => {
  expect(app.adapters.splashScreen.isVisible).toBe(false);
});

it('renders the screen again on Retry', async () => {
  NewsScreen.mockImplementation(
    jest.requireActual('../../screens/news/NewsScreen').default,
  );

  await pressButton('Retry');

  expect(await findText('No newsletters yet')).toBeOnTheScreen();
});

it('keeps the other tabs usable', async () => {
  await openTab('Calendar');

  expect(await findText('No upcoming events')).toBeOnTheScreen();
});

it('offers Back on a failed screen above the tabs', async () => {
  await openMoreEntry(/^Help/);

  await pressButton('Back');

  expect(await findRole('heading', 'More')).toBeOnTheScreen();
});
