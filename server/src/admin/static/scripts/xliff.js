import {replacePage} from './asyncForm.js';
import {loadDialogOnClick} from './confirmation.js';
import {openDialog} from './dialogs.js';
import {encodeForm, reportRequestErrors} from './http.js';
import {listenForFiles, sendUpload} from './uploads.js';

const setUpLanguageChoices = fieldset => {
  const checkboxes = [...fieldset.querySelectorAll('[name="lang"]')];
  const allCheckbox = fieldset.querySelector('[data-select-all]');
  const button = fieldset.form.querySelector('button');
  const showSelection = () => {
    const count = checkboxes.filter(checkbox => checkbox.checked).length;
    allCheckbox.checked = count === checkboxes.length;
    allCheckbox.indeterminate = count > 0 && !allCheckbox.checked;
    button.disabled = count === 0;
    button.querySelector('span').textContent =
      count > 1 ? `Download ${count} files` : 'Download';
  };

  allCheckbox.addEventListener('change', () => {
    for (const checkbox of checkboxes) {
      checkbox.checked = allCheckbox.checked;
    }
  });
  fieldset.addEventListener('change', showSelection);
  showSelection();
};

const openExportDialog = form => {
  form.querySelectorAll('fieldset').forEach(setUpLanguageChoices);
  const dialog = openDialog(form);
  form.addEventListener('submit', event => {
    event.preventDefault();
    // Submitting would count as leaving a page that may have unsaved changes.
    const href = `${form.action}?${encodeForm(form)}`;
    Object.assign(document.createElement('a'), {href, download: ''}).click();
    dialog.close();
  });
};

export const setUpXliffExport = link =>
  loadDialogOnClick(link, openExportDialog);

export const setUpXliffImport = form =>
  listenForFiles(form, (files, fileInput) =>
    reportRequestErrors(form, async () => {
      const formData = new FormData();
      files.forEach(file => formData.append('file', file));
      replacePage(await sendUpload(form.action, formData, fileInput));
    }),
  );
