import {screen} from '@testing-library/react-native';
import {
  emitNativeEvent,
  failLoad,
  finishLoad,
  getLoadedUrls,
  setUpNativeWebView,
  terminateRenderer,
} from '../../../../test/support/nativeWebView';
import {setUpTestApp} from '../../../../test/support/testApp';
import {
  openMoreEntry,
  openTab,
  pressButton,
} from '../../../../test/support/user';
import {openLoadedShop} from './openShop';

const SHOP_URL = 'https://shop.example';
const OFFICE_URL = 'https://office.example';
const PAYMENT_URL = 'https://bank.example/pay';
const OFFER_LABEL = 'Go to the start page';

const app = setUpTestApp();
setUpNativeWebView(app);

const countOfficeLoads = () =>
  getLoadedUrls().filter(url => url === OFFICE_URL).length;

const loadShopAndReturn = async () => {
  await openTab('Shop');
  await finishLoad(`${SHOP_URL}/account`);
  await openTab('Office');
};

describe('Office, when it regains focus,', () => {
  beforeEach(async () => {
    await app.launch();
    await openTab('Office');
    await finishLoad(`${OFFICE_URL}/sign-in`);
  });

  it('loads its start URL after Shop has loaded a page', async () => {
    await loadShopAndReturn();

    expect(getLoadedUrls()).toEqual([OFFICE_URL, SHOP_URL, OFFICE_URL]);
  });

  it('loads its start URL after profile management has loaded a page', async () => {
    await openMoreEntry('Profile management');
    await pressButton('Your profile');
    await finishLoad(`${SHOP_URL}/account`);

    await pressButton('Close');
    await pressButton('Back');
    await pressButton('Back');

    expect(countOfficeLoads()).toBe(2);
  });

  it('loads its start URL when its own sign-in led back to that URL', async () => {
    await finishLoad(`${OFFICE_URL}/`, {canGoBack: true});

    await loadShopAndReturn();

    expect(countOfficeLoads()).toBe(2);
  });

  it('keeps its page when Shop has loaded nothing since', async () => {
    await loadShopAndReturn();
    await finishLoad(`${OFFICE_URL}/`);

    await openTab('Shop');
    await openTab('Office');

    expect(countOfficeLoads()).toBe(2);
  });

  it('keeps its page when Shop failed to load', async () => {
    await openTab('Shop');
    await failLoad(SHOP_URL);

    await openTab('Office');

    expect(countOfficeLoads()).toBe(1);
  });

  it('keeps a page that the user navigated to', async () => {
    await finishLoad(PAYMENT_URL, {canGoBack: true});

    await loadShopAndReturn();

    expect(countOfficeLoads()).toBe(1);
  });

  it('keeps a navigation that is in progress', async () => {
    await emitNativeEvent('onLoadingProgress', {
      url: PAYMENT_URL,
      canGoBack: false,
      progress: 0.1,
    });

    await loadShopAndReturn();

    expect(countOfficeLoads()).toBe(1);
  });

  it('keeps a page that lost its history with the renderer', async () => {
    await finishLoad(PAYMENT_URL, {canGoBack: true});
    await terminateRenderer();
    await finishLoad(PAYMENT_URL);

    await loadShopAndReturn();

    expect(countOfficeLoads()).toBe(1);
  });
});

describe('a tap on the active tab', () => {
  beforeEach(async () => {
    await openLoadedShop(app);
    await finishLoad(`${SHOP_URL}/checkout`, {canGoBack: true});
    await openTab('Shop');
  });

  it('offers a button that loads the start page', async () => {
    await pressButton(OFFER_LABEL);

    expect(getLoadedUrls()).toEqual([SHOP_URL, SHOP_URL]);
  });

  it('withdraws the offer on Close', async () => {
    await pressButton('Close');

    expect(screen.queryByText(OFFER_LABEL)).not.toBeOnTheScreen();
  });

  it('withdraws the offer after a visit to another tab', async () => {
    await openTab('Testimonials');
    await openTab('Shop');

    expect(screen.queryByText(OFFER_LABEL)).not.toBeOnTheScreen();
  });
});
