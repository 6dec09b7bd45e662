// A phone detaches a hidden tab. A browser keeps it in the document with
// aria-hidden, where the keyboard could still focus its controls.
const observer = new MutationObserver(mutations => {
  for (const {target} of mutations) {
    target.inert = target.ariaHidden === 'true';
  }
});

observer.observe(document.body, {
  subtree: true,
  attributeFilter: ['aria-hidden'],
});
