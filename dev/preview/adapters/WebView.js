import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';

const FRAME_STYLE = {flex: 1, width: '100%', border: 0, background: 'white'};

// An iframe reports no load error, so a request of our own detects one.
const isReachable = url =>
  fetch(url, {method: 'HEAD', mode: 'no-cors', cache: 'no-store'}).then(
    () => true,
    () => false,
  );

/**
 * An iframe with the interface of src/services/native/WebView.js. It cannot
 * observe another origin, so the stand-in site posts its URL and link clicks.
 */
const WebView = ({ref, source, onRequest, onNavigate, onProgress, onError}) => {
  const frameRef = useRef(null);
  // The browser's own history is shared by all frames.
  const visitedUrls = useRef([]).current;

  const loadUrl = async (url, historyIndex = visitedUrls.length) => {
    onProgress(0.1);
    if (await isReachable(url)) {
      visitedUrls.splice(historyIndex);
      frameRef.current?.contentWindow.location.replace(url);
    } else {
      onError({url, isPreviousPageKept: visitedUrls.length > 0});
      onProgress(1);
    }
  };

  const recordVisit = url => {
    if (url !== visitedUrls.at(-1)) {
      visitedUrls.push(url);
    }
    onNavigate({url, canGoBack: visitedUrls.length > 1});
    onProgress(0.7);
  };

  const handleMessage = useEffectEvent(event => {
    if (event.source !== frameRef.current.contentWindow) {
      return;
    }
    const {type, url, isNewWindow} = event.data;
    if (type === 'visit') {
      recordVisit(url);
    } else if (type === 'load') {
      // The frame's own load event can precede the site's messages.
      onProgress(1);
    } else if (type === 'request' && onRequest({url, isNewWindow})) {
      loadUrl(url);
    }
  });

  useEffect(() => {
    const listener = event => handleMessage(event);
    addEventListener('message', listener);
    return () => removeEventListener('message', listener);
  }, []);

  const loadSource = useEffectEvent(({url}) => {
    if (url !== visitedUrls.at(-1)) {
      loadUrl(url);
    }
  });

  useEffect(() => loadSource(source), [source]);

  useImperativeHandle(ref, () => ({
    goBack: () => loadUrl(visitedUrls.at(-2), visitedUrls.length - 2),
    reload: () => loadUrl(visitedUrls.at(-1) ?? source.url),
  }));

  const handleLoad = () => {
    // Only the initial blank document is readable from this origin.
    if (frameRef.current?.contentDocument === null) {
      onProgress(1);
    }
  };

  return (
    <iframe
      ref={frameRef}
      title="Company site"
      style={FRAME_STYLE}
      onLoad={handleLoad}
    />
  );
};

export default WebView;
