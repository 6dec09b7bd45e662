import {encodeForm, sendRequest} from './http.js';

const DEBOUNCE_DELAY_MS = 300;

// Kept while saving replaces the page.
let currentTheme = 'dark';

/** The shared fields and those of the active language. */
const encodeVisibleFields = form => {
  const fields = encodeForm(form);
  for (const {name} of form.querySelectorAll(
    '[data-language][hidden] [name]',
  )) {
    fields.delete(name);
  }
  return fields;
};

const setUpThemeButtons = screen => {
  const buttons = screen.parentElement.querySelectorAll('[data-preview-theme]');
  const selectTheme = theme => {
    currentTheme = theme;
    screen.dataset.theme = theme;
    for (const button of buttons) {
      button.setAttribute(
        'aria-pressed',
        button.dataset.previewTheme === theme,
      );
    }
  };
  for (const button of buttons) {
    button.addEventListener('click', () =>
      selectTheme(button.dataset.previewTheme),
    );
  }
  selectTheme(currentTheme);
};

export const setUpPreview = screen => {
  const form = screen.closest('form');
  const failureNotice = form.querySelector('.preview-paused');
  let timer;
  let latestRequest;

  const updatePreview = async () => {
    const request = sendRequest(screen.dataset.previewUrl, {
      body: encodeVisibleFields(form),
    });
    latestRequest = request;
    const response = await request.catch(() => undefined);
    if (request !== latestRequest) {
      return;
    }
    failureNotice.hidden = response?.status === 200;
    if (failureNotice.hidden) {
      screen.replaceChildren(...response.page.body.childNodes);
      for (const link of screen.querySelectorAll('a')) {
        link.target = '_blank';
      }
    }
  };

  form.addEventListener('input', () => {
    clearTimeout(timer);
    timer = setTimeout(updatePreview, DEBOUNCE_DELAY_MS);
  });
  form.addEventListener('tabchange', updatePreview);
  setUpThemeButtons(screen);
  updatePreview();
};
