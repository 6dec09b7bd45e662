// A form is submitted in the background, so what was typed stays on the page
// when the sign-in has expired or the server is unavailable.
import {DIALOG_CONTENT, openDialog, waitForClose} from './dialogs.js';
import {encodeForm, reportRequestErrors, selectFromResponse} from './http.js';
import {sendEditorRequest} from './session.js';
import {sendUpload} from './uploads.js';

const CONFIRMATION_REQUIRED = 428;

/** Returns a function that restores the focus, the caret and the scroll positions by ID. */
const captureEditingPosition = () => {
  const {activeElement} = document;
  const positions = [...document.querySelectorAll('textarea')].map(
    ({id, selectionStart, selectionEnd, scrollTop}) => ({
      id,
      selectionStart,
      selectionEnd,
      scrollTop,
    }),
  );
  return () => {
    const focusTarget = activeElement.isConnected
      ? activeElement
      : document.getElementById(activeElement.id);
    focusTarget?.focus({preventScroll: true});
    for (const position of positions) {
      Object.assign(document.getElementById(position.id) ?? {}, position);
    }
  };
};

export const replacePage = response => {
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

// Percent-encoding would triple 25 long Cyrillic articles, and decoding them
// would block the server for a quarter of a second.
const encodeAsJson = fields => {
  const entries = [...fields.keys()].map(name => {
    const values = fields.getAll(name);
    return [name, values.length > 1 ? values : values[0]];
  });
  const json = JSON.stringify(Object.fromEntries(entries));
  return new Blob([json], {type: 'application/json'});
};

const sendWithProgress = async (url, fields) => {
  const indicator = Object.assign(document.createElement('p'), {
    className: 'save-progress',
    textContent: 'Saving…',
  });
  document.querySelector('.toast-region').replaceChildren(indicator);
  try {
    return await sendEditorRequest(url, {body: encodeAsJson(fields)});
  } finally {
    indicator.remove();
  }
};

/**
 * Shows each confirmation that the server asks for, and submits again with the
 * dialog's fields. Declining fires "decline" with the dialog's return value.
 */
const submitFields = async (form, fields) => {
  const response = await sendWithProgress(form.action, fields);
  if (response.status !== CONFIRMATION_REQUIRED) {
    return replacePage(response);
  }
  const question = selectFromResponse(response, DIALOG_CONTENT);
  const returnValue = await waitForClose(openDialog(question));
  if (returnValue !== 'confirmed') {
    return form.dispatchEvent(
      new CustomEvent('decline', {detail: returnValue}),
    );
  }
  encodeForm(question).forEach((value, name) => fields.set(name, value));
  return submitFields(form, fields);
};

const submitForm = async (form, submitter) => {
  const fileInput = form.querySelector('[type="file"]');
  return fileInput
    ? replacePage(await sendUpload(form.action, new FormData(form), fileInput))
    : submitFields(form, encodeForm(form, submitter));
};

export const setUpAsyncForm = form =>
  form.addEventListener('submit', async event => {
    event.preventDefault();
    // The browser would submit a half-entered date as an empty one.
    const incompleteInput = [...form.elements].find(
      ({validity}) => validity.badInput || validity.valueMissing,
    );
    if (incompleteInput) {
      incompleteInput.reportValidity();
      return;
    }

    const restoreEditingPosition = captureEditingPosition();
    form.inert = true;
    try {
      await reportRequestErrors(form, () => submitForm(form, event.submitter), {
        onRetry: () => form.requestSubmit(event.submitter),
      });
    } finally {
      form.inert = false;
    }
    restoreEditingPosition();
    const invalidControl = [
      ...document.querySelectorAll('[aria-invalid]'),
    ].find(element => element.offsetParent);
    invalidControl?.focus();
    invalidControl?.scrollIntoView({block: 'nearest'});
  });
