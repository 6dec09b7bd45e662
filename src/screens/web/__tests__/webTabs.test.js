import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {nativeCalls} from '../../../../test/support/FakeNativeWebView';
import {
  finishLoad,
  getLoadedUrls,
  getNativeView,
  setUpNativeWebView,
} from '../../../../test/support/nativeWebView';
import {setUpTestApp} from '../../../../test/support/testApp';
import {advanceTime} from '../../../../test/support/time';
import {
  findRole,
  openMoreEntry,
  openTab,
  pressButton,
  pressRole,
} from '../../../../test/support/user';
import {openLoadedShop} from './openShop';

const app = setUpTestApp();
setUpNativeWebView(app);

const hasDisplayNone = element =>
  element !== null &&
  (StyleSheet.flatten(element.props.style)?.display === 'none' ||
    hasDisplayNone(element.parent));

const leaveAndReopenShop = async () => {
  await openTab('Testimonials');
  await openTab('Shop');
};

const selectGerman = async () => {
  await openMoreEntry('Language');
  await pressRole('radio', /^Deutsch/);
};

it('loads no page before a web tab is visited', async () => {
  await app.launch();
  await findRole('tab', 'Shop');

  expect(getLoadedUrls()).toEqual([]);
});

it.each([
  ['Shop', 'https://shop.example'],
  ['Office', 'https://office.example'],
])('loads %s on its first visit', async (tab, expectedUrl) => {
  await app.launch();

  await openTab(tab);

  expect(getLoadedUrls()).toEqual([expectedUrl]);
});

describe('a loaded page', () => {
  beforeEach(async () => {
    await openLoadedShop(app);
    await finishLoad('https://shop.example/checkout', {canGoBack: true});
  });

  it.each([
    ['a tab change', leaveAndReopenShop],
    ['a press on its own tab', () => openTab('Shop')],
    ['a theme change', () => pressButton('Switch to light theme')],
    ['a language change', selectGerman],
    ['a return to the foreground', () => app.returnToForeground()],
    ['a reconnection', app.reconnectNetwork],
  ])('is not loaded again after %s', async (description, performChange) => {
    await performChange();

    expect(getLoadedUrls()).toEqual(['https://shop.example']);
    expect(nativeCalls.reload).not.toHaveBeenCalled();
  });

  it('stays visible when the connection drops', async () => {
    await app.setAirplaneMode(true);

    expect(screen.getByTestId('native-web-view')).toBeVisible();
  });

  // iOS destroys the native views under `display: none`, which the navigators
  // use with `detachInactiveScreens={false}` or the stack's `animation: 'none'`.
  it.each([
    ['another tab', () => openTab('Testimonials')],
    ['two stack screens', () => openMoreEntry('Language')],
  ])('keeps its native view behind %s', async (description, leaveTab) => {
    await leaveTab();
    await advanceTime(1000);

    expect(hasDisplayNone(getNativeView())).toBe(false);
  });
});
