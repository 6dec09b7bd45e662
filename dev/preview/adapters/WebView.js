const WebView = () => null;

export default WebView;
