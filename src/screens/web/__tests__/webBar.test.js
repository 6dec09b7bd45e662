import {screen} from '@testing-library/react-native';
import {ActivityIndicator} from 'react-native';
import {nativeCalls} from '../../../../test/support/FakeNativeWebView';
import {
  emitNativeEvent,
  finishLoad,
  setUpNativeWebView,
} from '../../../../test/support/nativeWebView';
import {setUpTestApp} from '../../../../test/support/testApp';
import {pressButton} from '../../../../test/support/user';
import {openShop} from './openShop';

const app = setUpTestApp();
setUpNativeWebView(app);
beforeEach(() => openShop(app));

const reportProgress = (progress, url = 'https://shop.example/') =>
  emitNativeEvent('onLoadingProgress', {url, canGoBack: false, progress});

describe('host', () => {
  it('follows the page to another site', async () => {
    await finishLoad('https://acs.bank.example/challenge?id=1');

    expect(
      screen.getByLabelText('Secure connection to acs.bank.example'),
    ).toHaveTextContent(/acs\.bank\.example$/);
  });

  it('is marked as unsecured over plain HTTP', async () => {
    await finishLoad('http://localhost:4100/');

    expect(
      screen.getByLabelText('Unsecured connection to localhost'),
    ).toBeOnTheScreen();
  });

  it('returns to the current page after a cancelled navigation', async () => {
    await emitNativeEvent('onLoadingStart', {url: 'https://bank.example/app'});

    await reportProgress(1, 'https://shop.example/checkout');

    expect(screen.getByText('shop.example')).toBeOnTheScreen();
  });

  it.each([null, '', 'about:blank'])('ignores the URL %p', async url => {
    await reportProgress(0.1, url);

    expect(screen.getByText('shop.example')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('shows a skeleton until the response arrives', async () => {
    await reportProgress(0.1);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('shows the page before it has finished loading', async () => {
    await reportProgress(0.3);

    expect(screen.getByTestId('native-web-view')).toBeVisible();
  });

  it('shows the progress', async () => {
    await reportProgress(0.65);

    expect(screen.getByLabelText('Loading page')).toHaveAccessibilityValue({
      now: 65,
    });
  });

  it('hides the progress once the page has loaded', async () => {
    await finishLoad('https://shop.example/');

    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  });
});

describe('Previous page', () => {
  it('is disabled on the first page', async () => {
    await finishLoad('https://shop.example/');

    expect(screen.getByRole('button', {name: 'Previous page'})).toBeDisabled();
  });

  it('goes back in the history', async () => {
    await finishLoad('https://shop.example/cart', {canGoBack: true});

    await pressButton('Previous page');

    expect(nativeCalls.goBack).toHaveBeenCalledTimes(1);
  });
});

describe('Reload page', () => {
  beforeEach(async () => {
    await finishLoad('https://shop.example/');
    await pressButton('Reload page');
  });

  it('reloads the page', () => {
    expect(nativeCalls.reload).toHaveBeenCalledTimes(1);
  });

  it('does not cover the page with the library’s spinner', () => {
    expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();
  });
});
