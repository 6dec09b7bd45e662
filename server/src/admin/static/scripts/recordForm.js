/** Tells the form's listeners about a change that a script made. */
export const notifyChange = element =>
  element.dispatchEvent(new Event('input', {bubbles: true}));

/** The key pressed with Ctrl or Cmd. Windows reports AltGr as Ctrl and Alt. */
export const getShortcutKey = event =>
  (event.ctrlKey || event.metaKey) && !event.altKey ? event.key : undefined;

export const hasUnsavedChanges = () =>
  document.querySelector('[data-record-form="unsaved"]') !== null;

export const setUpRecordForm = form => {
  form.addEventListener('input', () => {
    form.dataset.recordForm = 'unsaved';
  });

  form.addEventListener('keydown', event => {
    if (getShortcutKey(event) === 's') {
      event.preventDefault();
      form.requestSubmit(form.querySelector('[name="intent"][value^="save"]'));
    }
  });
};

/** Asks before leaving a page that has unsaved changes or a running upload. */
export const guardUnsavedChanges = () =>
  window.addEventListener('beforeunload', event => {
    const isUploading = document.querySelector(
      '[data-upload-progress]:not([hidden])',
    );
    if (hasUnsavedChanges() || isUploading) {
      event.preventDefault();
    }
  });
