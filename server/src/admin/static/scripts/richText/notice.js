export const getField = view => view.dom.closest('[data-rich-text]');

/** Shows `message` above the text until the next edit. An empty one hides it. */
export const showNotice = (view, message) => {
  getField(view).querySelector('[data-notice]').textContent = message;
};
