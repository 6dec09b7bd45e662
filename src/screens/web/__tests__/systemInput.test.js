import {act, screen} from '@testing-library/react-native';
import {KeyboardAvoidingView, Platform} from 'react-native';
import {emitDeviceEvent} from '../../../../test/support/deviceEvents';
import {nativeCalls} from '../../../../test/support/FakeNativeWebView';
import {
  finishLoad,
  setUpNativeWebView,
} from '../../../../test/support/nativeWebView';
import {setUpTestApp} from '../../../../test/support/testApp';
import {findRole, openTab, pressButton} from '../../../../test/support/user';
import {openLoadedShop} from './openShop';

const app = setUpTestApp();
setUpNativeWebView(app);
beforeEach(() => openLoadedShop(app));

it('ends the page at the keyboard on Android, and leaves that to the web view on iOS', async () => {
  const container = screen
    .UNSAFE_getByType(KeyboardAvoidingView)
    .findByType('View');
  // Below the 56 dp top bar, the page ends at 756 dp.
  const nativeEvent = {layout: {y: 0, height: 700}};
  await act(() => container.props.onLayout({nativeEvent, persist: () => {}}));

  await emitDeviceEvent(
    Platform.select({ios: 'keyboardWillShow', android: 'keyboardDidShow'}),
    {endCoordinates: {screenY: 500}},
  );

  expect(container).toHaveStyle({
    paddingBottom: Platform.select({ios: 0, android: 256}),
  });
});

if (Platform.OS === 'android') {
  describe('the hardware back button', () => {
    it('goes back in the page', async () => {
      await finishLoad('https://shop.example/cart', {canGoBack: true});

      await emitDeviceEvent('hardwareBackPress');

      expect(nativeCalls.goBack).toHaveBeenCalledTimes(1);
      expect(screen.getByRole('tab', {name: 'Shop'})).toBeSelected();
    });

    it('leaves the tab from its first page', async () => {
      await emitDeviceEvent('hardwareBackPress');

      expect(await findRole('tab', 'Shop')).not.toBeSelected();
    });

    it.each([
      ['another tab', () => openTab('Testimonials')],
      ['a stack screen', () => pressButton('More')],
    ])('does not navigate the page from %s', async (description, leaveTab) => {
      await finishLoad('https://shop.example/cart', {canGoBack: true});
      await leaveTab();

      await emitDeviceEvent('hardwareBackPress');

      expect(nativeCalls.goBack).not.toHaveBeenCalled();
    });
  });
}
