// A form is submitted in the background, so what was typed stays on the page
// when the sign-in has expired or the server is unavailable.
import {encodeForm, reportRequestErrors, selectFromResponse} from './http.js';
import {sendEditorRequest} from './session.js';
import {sendUpload} from './uploads.js';

/** Returns a function that restores the focus, the caret and the scroll positions by ID. */
const captureEditingPosition = () => {
  const focusedId = document.activeElement.id;
  const positions = [...document.querySelectorAll('textarea')].map(
    ({id, selectionStart, selectionEnd, scrollTop}) => ({
      id,
      selectionStart,
      selectionEnd,
      scrollTop,
    }),
  );
  return () => {
    document.getElementById(focusedId)?.focus({preventScroll: true});
    for (const position of positions) {
      Object.assign(document.getElementById(position.id) ?? {}, position);
    }
  };
};

const replacePage = response => {
  const main = selectFromResponse(response, 'main:not(:has(.error-page))');
  document.querySelector('dialog')?.close();
  document.querySelector('main').replaceWith(main);
  document
    .querySelector('.toast-region')
    .replaceChildren(...response.page.querySelectorAll('.toast'));
  document.title = response.page.title;
  if (response.status === 200) {
    history.replaceState(null, '', response.url);
  } else {
    window.scrollTo({top: 0});
  }
  document.dispatchEvent(new Event('pagereplace'));
};

const sendForm = (form, submitter) => {
  const fileInput = form.querySelector('[type="file"]');
  return fileInput
    ? sendUpload(form.action, new FormData(form), fileInput)
    : sendEditorRequest(form.action, {body: encodeForm(form, submitter)});
};

export const setUpAsyncForm = form =>
  form.addEventListener('submit', async event => {
    event.preventDefault();
    // The browser would submit a half-entered date as an empty one.
    const incompleteInput = [...form.elements].find(
      element => element.validity.badInput,
    );
    if (incompleteInput) {
      incompleteInput.reportValidity();
      return;
    }

    const restoreEditingPosition = captureEditingPosition();
    form.inert = true;
    await reportRequestErrors(form, async () =>
      replacePage(await sendForm(form, event.submitter)),
    );
    form.inert = false;
    restoreEditingPosition();
    [...document.querySelectorAll('[aria-invalid]')]
      .find(element => !element.closest('[hidden]'))
      ?.focus();
  });
