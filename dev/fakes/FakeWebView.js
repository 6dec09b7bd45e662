const FakeWebView = () => null;

export default FakeWebView;
