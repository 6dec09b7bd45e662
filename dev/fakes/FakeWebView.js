import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {View} from 'react-native';

/** Reports each `source` as loaded at once. Tests read its props by test ID. */
const FakeWebView = ({ref, ...props}) => {
  const reportLoad = useEffectEvent(({url}) => {
    props.onNavigate({url, canGoBack: false});
    props.onProgress(1);
  });

  useEffect(() => reportLoad(props.source), [props.source]);
  useImperativeHandle(ref, () => ({goBack: () => {}, reload: () => {}}));

  return <View testID="web-view" {...props} />;
};

export default FakeWebView;
