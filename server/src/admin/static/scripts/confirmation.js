import {setUpAsyncForm} from './asyncForm.js';
import {DIALOG_CONTENT, openDialog} from './dialogs.js';
import {reportRequestErrors, selectFromResponse} from './http.js';
import {hasUnsavedChanges} from './recordForm.js';
import {sendEditorRequest} from './session.js';

/** On a click, calls `showForm` with the form of the page that `link` leads to. */
export const loadDialogOnClick = (link, showForm) =>
  link.addEventListener('click', event => {
    event.preventDefault();
    // The second click of a double click would open a second dialog.
    if (event.detail > 1) {
      return;
    }
    reportRequestErrors(link, async () => {
      const response = await sendEditorRequest(link.href);
      const form = selectFromResponse(response, DIALOG_CONTENT);
      form
        .querySelector('[data-unsaved-warning]')
        ?.toggleAttribute('hidden', !hasUnsavedChanges());
      showForm(form);
    });
  });

/** Shows the confirmation page that `link` leads to as a dialog. */
export const setUpDialogLink = link =>
  loadDialogOnClick(link, form => {
    form.elements.returnTo.value = location.pathname + location.search;
    setUpAsyncForm(form);
    openDialog(form);
  });
