// A phone announces a modal by its content. A browser's dialog needs a name of its own.
const observer = new MutationObserver(mutations => {
  for (const {target} of mutations) {
    if (target.role === 'dialog') {
      target.ariaLabel = target.querySelector('[role=heading]')?.textContent;
    }
  }
});

observer.observe(document.body, {subtree: true, attributeFilter: ['role']});
