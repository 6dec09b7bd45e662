import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';

/** What JavaScript has asked of the native side of react-native-webview. */
export const nativeCalls = {
  loadSource: jest.fn(),
  goBack: jest.fn(),
  reload: jest.fn(),
  shouldStartLoadWithLockIdentifier: jest.fn(),
};

let mountCount = 0;

/** Like both platforms, it loads a source that changed and is not the current page. */
const FakeNativeWebView = props => {
  const {uri, method} = props.newSource;
  const currentUrlRef = useRef(null);
  const [mountIndex] = useState(() => mountCount++);

  useEffect(() => {
    if (uri !== currentUrlRef.current) {
      nativeCalls.loadSource(uri);
    }
  }, [uri, method]);

  const handleLoadingFinish = event => {
    currentUrlRef.current = event.nativeEvent.url;
    props.onLoadingFinish(event);
  };

  return (
    <View
      {...props}
      testID="native-web-view"
      mountIndex={mountIndex}
      onLoadingFinish={handleLoadingFinish}
    />
  );
};

export default FakeNativeWebView;
