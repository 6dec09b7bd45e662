// Unsaved changes are kept in localStorage, one entry per form, and offered
// back on the same page until they are saved or discarded.
import {replacePage} from './asyncForm.js';
import {encodeForm, reportRequestErrors} from './http.js';
import {sendEditorRequest} from './session.js';

const KEY_PREFIX = 'tilia.backup.';
const WRITE_INTERVAL_MS = 1000;
const MAX_AGE_MS = 7 * 86_400_000;
const IDENTITY_NAMES = ['revision', 'formId'];
const IGNORED_NAMES = [...IDENTITY_NAMES, 'csrfToken', 'itemId', 'activeLang'];

// Both outlive the page replacement that shows a rejected or restored form.
let savedFields = new URLSearchParams();
let currentKey;

const listKeys = () =>
  Object.keys(localStorage).filter(key => key.startsWith(KEY_PREFIX));

const hasValues = (fields, name, values) =>
  JSON.stringify(fields.getAll(name)) === JSON.stringify(values);

const getScope = form => `${form.dataset.editorId} ${form.action}`;

const writeBackup = form => {
  const fields = encodeForm(form);
  const changes = [...new Set([...savedFields.keys(), ...fields.keys()])]
    .filter(name => !IGNORED_NAMES.includes(name))
    .map(name => [name, fields.getAll(name)])
    .filter(([name, values]) => !hasValues(savedFields, name, values));
  const identity = IDENTITY_NAMES.map(name => [name, fields.getAll(name)]);
  const backup = {scope: getScope(form), time: Date.now(), identity, changes};
  try {
    localStorage.setItem(currentKey, JSON.stringify(backup));
  } catch (error) {
    // Leaving the page still asks first.
    if (error.name !== 'QuotaExceededError') {
      throw error;
    }
  }
};

/** Returns the latest other backup of this page. Deletes the expired and redundant ones. */
const findBackup = form => {
  const candidates = [];
  for (const key of listKeys().filter(other => other !== currentKey)) {
    const backup = JSON.parse(localStorage.getItem(key));
    const isForPage = backup.scope === getScope(form);
    const isSaved =
      isForPage &&
      backup.changes.every(([name, values]) =>
        hasValues(savedFields, name, values),
      );
    if (isSaved || backup.time < Date.now() - MAX_AGE_MS) {
      localStorage.removeItem(key);
    } else if (isForPage) {
      candidates.push({...backup, key});
    }
  }
  return candidates.sort((a, b) => b.time - a.time)[0];
};

// The server renders the restored form. Its old revision reveals later saves as conflicts.
const restoreBackup = async (form, {identity, changes}) => {
  const body = encodeForm(form);
  for (const [name, values] of [...identity, ...changes]) {
    body.delete(name);
    values.forEach(value => body.append(name, value));
  }
  body.set('isBackup', 'true');
  replacePage(await sendEditorRequest(form.action, {body}));
};

const offerBackup = (form, backup) => {
  const offer = form.querySelector('[data-backup-offer]');
  offer.hidden = false;
  offer.querySelector('time').textContent = new Date(
    backup.time,
  ).toLocaleString('en-GB', {dateStyle: 'long', timeStyle: 'short'});
  offer
    .querySelector('[data-restore]')
    .addEventListener('click', () =>
      reportRequestErrors(form, () => restoreBackup(form, backup)),
    );
  offer.querySelector('[data-discard]').addEventListener('click', () => {
    localStorage.removeItem(backup.key);
    offer.hidden = true;
  });
};

const backUpForm = () => {
  const form = document.querySelector('[data-record-form="unsaved"]');
  if (form) {
    writeBackup(form);
  }
};

/** The page's form takes over from that of the page which it has replaced. */
const trackForm = () => {
  const form = document.querySelector('[data-record-form]');
  if (currentKey) {
    localStorage.removeItem(currentKey);
  }
  if (form?.dataset.recordForm === 'saved') {
    savedFields = encodeForm(form);
  }
  currentKey = form && KEY_PREFIX + form.elements.formId.value;
  backUpForm();
  const backup = form && findBackup(form);
  if (backup) {
    offerBackup(form, backup);
  }
};

const readScope = key => JSON.parse(localStorage.getItem(key)).scope;

const deleteErasedBackups = ({target: form}) => {
  const id = form.querySelector('[data-erased-id]')?.dataset.erasedId;
  listKeys()
    .filter(key => id && readScope(key).endsWith(id))
    .forEach(key => localStorage.removeItem(key));
};

export const backUpUnsavedChanges = () => {
  if (new URLSearchParams(location.search).has('signedOut')) {
    listKeys().forEach(key => localStorage.removeItem(key));
  }
  // Only new input is written, so a tab that closes after sign-out leaves nothing.
  let hasNewInput = false;
  const flushInput = () => {
    if (hasNewInput) {
      hasNewInput = false;
      backUpForm();
    }
  };
  document.addEventListener('input', () => {
    hasNewInput = true;
  });
  setInterval(flushInput, WRITE_INTERVAL_MS);
  window.addEventListener('pagehide', flushInput);
  document.addEventListener('submit', deleteErasedBackups);
  document.addEventListener('pagereplace', trackForm);
  trackForm();
};
