import {DIALOG_CONTENT, openDialog, waitForClose} from './dialogs.js';
import {reportRequestErrors, selectFromResponse} from './http.js';
import {sendEditorRequest} from './session.js';

const copyLink = async panel => {
  const input = panel.querySelector('input');
  const status = panel.querySelector('[role="status"]');
  try {
    await navigator.clipboard.writeText(input.value);
    status.textContent = 'Link copied';
  } catch {
    // Plain HTTP has no clipboard API, and Safari denies it after a request.
    input.select();
    status.textContent = 'Not copied yet';
  }
};

export const setUpLinkPanel = panel =>
  panel
    .querySelector('button')
    .addEventListener('click', () => copyLink(panel));

const showNewLink = async url => {
  const response = await sendEditorRequest(url, {body: new URLSearchParams()});
  const panel = selectFromResponse(response, DIALOG_CONTENT);
  setUpLinkPanel(panel);
  await Promise.all([waitForClose(openDialog(panel)), copyLink(panel)]);
  // The list shows the link's expiry.
  location.reload();
};

/** Issues an invitation or password link, shows it and copies it. */
export const setUpLinkButton = button =>
  button.addEventListener('click', async () => {
    // A second click would invalidate the first link.
    button.disabled = true;
    await reportRequestErrors(button, () =>
      showNewLink(button.dataset.issueLink),
    );
    button.disabled = false;
  });
