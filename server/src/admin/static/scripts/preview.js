import {sendRequest} from './http.js';
import {listVersionFields} from './versionFields.js';

const DEBOUNCE_DELAY_MS = 300;

// Kept while saving replaces the page.
let currentTheme = 'dark';

/** The shared fields and those of `lang`, also where that language is read-only. */
const encodePaneFields = (form, lang) =>
  new URLSearchParams([
    ...[...new FormData(form)].filter(([name]) => !name.includes('.')),
    ...listVersionFields(form, lang).map(({control}) => [
      control.name,
      control.value,
    ]),
    ['sourceLang', lang],
  ]);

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

/** Returns a function that fills `pane`, while it is displayed, with the server's rendering of a language. */
const createPaneLoader = (pane, url) => {
  const form = pane.closest('form');
  const content = pane.querySelector('[data-pane-content]');
  const failureNotice = pane.querySelector('[data-pane-failure]');
  let latestRequest;

  return async lang => {
    if (!pane.offsetParent) {
      return;
    }
    const request = sendRequest(url, {body: encodePaneFields(form, lang)});
    latestRequest = request;
    const response = await request.catch(() => undefined);
    if (request !== latestRequest) {
      return;
    }
    failureNotice.hidden = response?.status === 200;
    if (failureNotice.hidden) {
      content.replaceChildren(...response.page.body.childNodes);
      for (const link of content.querySelectorAll('a')) {
        link.target = '_blank';
      }
    }
  };
};

export const setUpPreview = pane => {
  const form = pane.closest('form');
  const loadPane = createPaneLoader(pane, pane.dataset.previewUrl);
  const updatePreview = () => loadPane(form.elements.activeLang.value);
  let timer;
  form.addEventListener('input', () => {
    clearTimeout(timer);
    timer = setTimeout(updatePreview, DEBOUNCE_DELAY_MS);
  });
  form.addEventListener('tabchange', updatePreview);
  setUpThemeButtons(pane.querySelector('[data-pane-content]'));
  updatePreview();
};

/** The original beside a translation, or a language that the editor cannot change. */
export const setUpSourcePane = pane => {
  const form = pane.closest('form');
  const {activeLang, originalLang} = form.elements;
  const loadPane = createPaneLoader(pane, pane.dataset.sourceUrl);
  const updateSource = () =>
    loadPane(
      (form.dataset.view === 'readOnly' ? activeLang : originalLang).value,
    );
  form.addEventListener('tabchange', updateSource);
  updateSource();
};
