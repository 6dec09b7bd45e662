import {screen} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import {
  finishLoad,
  getLoadedUrls,
  getNativeView,
  openWindow,
  requestNavigation,
  setUpNativeWebView,
} from '../../../../test/support/nativeWebView';
import {setUpTestApp} from '../../../../test/support/testApp';
import {openLoadedShop, openShop} from './openShop';

const HOME_URL = 'https://shop.example';
const INTENT_URL =
  'intent://pay#Intent;scheme=bank;S.browser_fallback_url=https%3A%2F%2Fbank.example%2Fpay;end';

const app = setUpTestApp();
setUpNativeWebView(app);

it('loads plain HTTP from a configured origin', async () => {
  app.config.officeUrl = 'http://localhost:4100/office';
  await openShop(app);

  expect(await requestNavigation('http://localhost:4100/cart')).toBe(true);
});

describe('a link', () => {
  beforeEach(() => openLoadedShop(app));

  it('loads a 3-D Secure page on another host', async () => {
    expect(await requestNavigation('https://acs.bank.example/')).toBe(true);
  });

  it('opens a bank’s app instead of loading', async () => {
    expect(await requestNavigation('bankid:///?token=1')).toBe(false);
    expect(Linking.openURL.mock.calls).toEqual([['bankid:///?token=1']]);
  });

  it('opens the app of an intent and stays on the page', async () => {
    await requestNavigation(INTENT_URL);

    expect(Linking.openURL.mock.calls).toEqual([['bank://pay']]);
    expect(getLoadedUrls()).toEqual([HOME_URL]);
  });

  it('is rejected with a message when it targets a local file', async () => {
    expect(await requestNavigation('file:///invoice.pdf')).toBe(false);
    expect(
      screen.getByText('This link can’t be opened in the app.'),
    ).toBeOnTheScreen();
  });
});

describe('a link to an app that is not installed', () => {
  beforeEach(async () => {
    await openLoadedShop(app);
    Linking.openURL.mockRejectedValue(new Error('Could not open bank://pay'));
  });

  it('loads the fallback of an intent', async () => {
    await requestNavigation(INTENT_URL);

    expect(getLoadedUrls()).toEqual([HOME_URL, 'https://bank.example/pay']);
  });

  it('says that no app can open it', async () => {
    await requestNavigation('bank://pay');

    expect(
      screen.getByText('No app on this phone can open this link.'),
    ).toBeOnTheScreen();
  });

  it('stays out of crash reports', async () => {
    await requestNavigation('bank://pay');

    expect(app.adapters.crashReporter.errors).toEqual([]);
  });
});

describe('a new window', () => {
  const TERMS_URL = 'https://shop.example/terms';

  beforeEach(() => openLoadedShop(app));

  it('loads in the same view, which keeps the history', async () => {
    const openerView = getNativeView();

    await openWindow(TERMS_URL);

    expect(openerView.props.newSource.uri).toBe(TERMS_URL);
  });

  it('loads again after the user has gone back from it', async () => {
    await openWindow(TERMS_URL);
    await finishLoad(TERMS_URL, {canGoBack: true});
    await finishLoad(HOME_URL);

    await openWindow(TERMS_URL);

    expect(getLoadedUrls()).toEqual([HOME_URL, TERMS_URL, TERMS_URL]);
  });

  it('does not replace the page when it is blank', async () => {
    await openWindow('about:blank');

    expect(getLoadedUrls()).toEqual([HOME_URL]);
  });
});

if (Platform.OS === 'ios') {
  describe('on iOS', () => {
    beforeEach(() => openLoadedShop(app));

    it('rejects a form resubmission', async () => {
      const isAllowed = await requestNavigation('https://shop.example/pay', {
        navigationType: 'formresubmit',
      });

      expect(isAllowed).toBe(false);
      expect(screen.getByText(/form isn’t sent twice/)).toBeOnTheScreen();
    });

    it('blocks a subframe without a message', async () => {
      const isAllowed = await requestNavigation('http://ads.example/', {
        isTopFrame: false,
      });

      expect(isAllowed).toBe(false);
      expect(Linking.openURL).not.toHaveBeenCalled();
      expect(screen.queryByText(/can’t be opened/)).not.toBeOnTheScreen();
    });
  });
}
