// Reports what a native web view observes itself to dev/preview/adapters/WebView.js.
if (window.parent !== window) {
  const postToPreview = message => window.parent.postMessage(message, '*');

  postToPreview({type: 'visit', url: window.location.href});
  window.addEventListener('load', () => postToPreview({type: 'load'}));

  window.addEventListener('click', event => {
    const link = event.target.closest('a');
    if (link) {
      event.preventDefault();
      const isNewWindow = link.target === '_blank';
      postToPreview({type: 'request', url: link.href, isNewWindow});
    }
  });
}
