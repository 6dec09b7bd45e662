import {render} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {nativeCalls} from '../../../../test/support/FakeNativeWebView';
import {getNativeView} from '../../../../test/support/nativeWebView';
import WebView from '../WebView';

const renderNativeProps = props => {
  render(
    <WebView
      source={{url: 'https://shop.example', sequenceNumber: 0}}
      downloadMessages={{}}
      {...props}
    />,
  );
  return getNativeView().props;
};

it('uses the persistent cookie store', () => {
  const {cacheEnabled, incognito} = renderNativeProps();

  expect(cacheEnabled).toBe(true);
  expect(incognito).toBeUndefined();
});

it('does not share cookies with the app’s own requests', () => {
  expect(renderNativeProps().sharedCookiesEnabled).toBeUndefined();
});

it.each([
  'injectedJavaScript',
  'injectedJavaScriptBeforeContentLoaded',
  'injectedJavaScriptObject',
])('sets no %s', propName => {
  expect(renderNativeProps()[propName]).toBeUndefined();
});

it('accepts no message from the page', () => {
  expect(renderNativeProps().messagingEnabled).toBe(false);
});

it('enables the Payment Request API for Google Pay', () => {
  expect(renderNativeProps().paymentRequestEnabled).toBe(true);
});

it('responds to a navigation request of any scheme synchronously', () => {
  const nativeProps = renderNativeProps({onRequest: () => true});

  nativeProps.onShouldStartLoadWithRequest({
    nativeEvent: {url: 'data:text/html,challenge', lockIdentifier: 7},
  });

  expect(nativeCalls.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(
    true,
    7,
  );
});

if (Platform.OS === 'android') {
  it('accepts the third-party cookies of 3-D Secure frames', () => {
    expect(renderNativeProps().thirdPartyCookiesEnabled).toBe(true);
  });

  it('has new windows reported instead of opened in the browser', () => {
    expect(renderNativeProps()).toMatchObject({
      setSupportMultipleWindows: true,
      hasOnOpenWindowEvent: true,
    });
  });

  it('replaces the English download messages', () => {
    const downloadMessages = {started: 'Stahuji', denied: 'Nelze stáhnout'};

    expect(renderNativeProps({downloadMessages})).toMatchObject({
      downloadingMessage: 'Stahuji',
      lackPermissionToDownloadMessage: 'Nelze stáhnout',
    });
  });
} else {
  it('does not intercept downloads, so that PDFs render inline', () => {
    expect(renderNativeProps().hasOnFileDownload).toBe(false);
  });

  it.each([
    ['15.8', true],
    ['16.0', false],
  ])('on iOS %s sets enableApplePay to %s', (version, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    expect(renderNativeProps().enableApplePay).toBe(expected);
  });
}
