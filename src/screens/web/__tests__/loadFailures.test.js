import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {nativeCalls} from '../../../../test/support/FakeNativeWebView';
import {
  emitNativeEvent,
  failLoad,
  finishLoad,
  getLoadedUrls,
  receiveHttpError,
  setUpNativeWebView,
  terminateRenderer,
} from '../../../../test/support/nativeWebView';
import {setUpTestApp} from '../../../../test/support/testApp';
import {advanceTime} from '../../../../test/support/time';
import {pressButton} from '../../../../test/support/user';
import {openLoadedShop, openShop} from './openShop';

const FAILURE_TITLE = 'Can’t load this page';
const HOME_URL = 'https://shop.example';
const PAYMENT_URL = 'https://bank.example/pay?token=secret';

const app = setUpTestApp();
setUpNativeWebView(app);

describe('a failed first load', () => {
  beforeEach(async () => {
    await openShop(app);
    await failLoad(HOME_URL);
  });

  it('shows "Can’t load this page"', () => {
    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it('loads again on Retry', async () => {
    await pressButton('Retry');

    expect(getLoadedUrls()).toEqual([HOME_URL, HOME_URL]);
  });

  it('shows the page after a successful Retry', async () => {
    await pressButton('Retry');
    await finishLoad(HOME_URL);

    expect(screen.getByTestId('native-web-view')).toBeVisible();
  });
});

it('has no previous page after retrying the home page', async () => {
  await openShop(app);
  await failLoad(`${HOME_URL}/`);

  await pressButton('Retry');

  expect(screen.getByRole('button', {name: 'Previous page'})).toBeDisabled();
});

describe('a failed navigation', () => {
  beforeEach(async () => {
    await openLoadedShop(app);
    jest.spyOn(console, 'warn').mockClear();
    await failLoad(PAYMENT_URL, {previousUrl: HOME_URL});
  });

  it.each(['Retry', 'Reload page'])(
    'requests the failed URL on %s, and submits no form again',
    async label => {
      await pressButton(label);

      expect(getLoadedUrls()).toEqual([HOME_URL, PAYMENT_URL]);
      expect(nativeCalls.reload).not.toHaveBeenCalled();
    },
  );

  it('is not retried when the connection returns', async () => {
    await app.reconnectNetwork();

    expect(getLoadedUrls()).toEqual([HOME_URL]);
  });

  it('returns to the page before it on Previous page', async () => {
    await pressButton('Previous page');

    expect(screen.queryByText(FAILURE_TITLE)).not.toBeOnTheScreen();
    // iOS has not left that page.
    expect(nativeCalls.goBack).toHaveBeenCalledTimes(
      Platform.select({ios: 0, android: 1}),
    );
  });

  it('stays out of the log', () => {
    expect(console.warn).not.toHaveBeenCalled();
  });

  it('stays out of crash reports', () => {
    expect(app.adapters.crashReporter.errors).toEqual([]);
  });
});

it('requests the page on Retry after a failed reload', async () => {
  const cartUrl = `${HOME_URL}/cart`;
  await openLoadedShop(app);
  await finishLoad(cartUrl, {canGoBack: true});
  await pressButton('Reload page');
  await failLoad(cartUrl, {previousUrl: cartUrl});

  await pressButton('Retry');

  expect(getLoadedUrls()).toEqual([HOME_URL, cartUrl]);
});

describe('a site that has not responded in 15 seconds', () => {
  beforeEach(async () => {
    await openShop(app);
    await advanceTime(15_000);
  });

  it('shows "Can’t load this page"', () => {
    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it('is requested again on Retry', async () => {
    await pressButton('Retry');

    expect(getLoadedUrls()).toEqual([HOME_URL, HOME_URL]);
  });

  it('is shown when it responds later', async () => {
    await finishLoad(HOME_URL);

    expect(screen.getByTestId('native-web-view')).toBeVisible();
  });
});

it('never covers a page whose next navigation is slow', async () => {
  await openLoadedShop(app);
  await emitNativeEvent('onLoadingProgress', {url: PAYMENT_URL, progress: 0.1});

  await advanceTime(60_000);

  expect(screen.getByTestId('native-web-view')).toBeVisible();
});

describe('an HTTP error', () => {
  beforeEach(() => openLoadedShop(app));

  it.each([401, 404])('leaves the site’s %i page visible', async statusCode => {
    await receiveHttpError(PAYMENT_URL, statusCode);

    expect(screen.getByTestId('native-web-view')).toBeVisible();
  });

  it.each([500, 503])('shows the failure for status %i', async statusCode => {
    await receiveHttpError(PAYMENT_URL, statusCode);

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it('requests the URL again on Retry', async () => {
    await receiveHttpError(PAYMENT_URL, 503);

    await pressButton('Retry');

    expect(getLoadedUrls()).toEqual([HOME_URL, PAYMENT_URL]);
  });
});

describe('a terminated renderer', () => {
  beforeEach(async () => {
    await openLoadedShop(app);
    await finishLoad(PAYMENT_URL, {canGoBack: true});
  });

  it('is replaced by a view that loads the current page', async () => {
    await terminateRenderer();

    expect(getLoadedUrls()).toEqual([HOME_URL, PAYMENT_URL]);
  });

  it('recovers from a blob to the page that opened it', async () => {
    await finishLoad('blob:https://bank.example/receipt', {canGoBack: true});

    await terminateRenderer();

    expect(getLoadedUrls()).toEqual([HOME_URL, PAYMENT_URL]);
  });

  it('leads to the home page on Previous page, as the history is lost', async () => {
    await terminateRenderer();
    await finishLoad(PAYMENT_URL);

    await pressButton('Previous page');

    expect(getLoadedUrls()).toEqual([HOME_URL, PAYMENT_URL, HOME_URL]);
  });

  it('shows the failure when it terminates again within 30 seconds', async () => {
    await terminateRenderer();
    await advanceTime(29_000);

    await terminateRenderer();

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it('recovers again after 30 seconds', async () => {
    await terminateRenderer();
    await advanceTime(30_000);

    await terminateRenderer();

    expect(getLoadedUrls()).toEqual([HOME_URL, PAYMENT_URL, PAYMENT_URL]);
  });
});
