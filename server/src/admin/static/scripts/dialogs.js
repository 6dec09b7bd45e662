export const DIALOG_CONTENT = '[data-dialog-content]';

/** Shows `content` in a modal dialog, which removes itself when it closes. */
export const openDialog = content => {
  const dialog = document.createElement('dialog');
  dialog.setAttribute('aria-label', content.querySelector('h1').textContent);
  dialog.append(content);
  dialog.addEventListener('close', () => dialog.remove());
  dialog.addEventListener('click', event => {
    const closeButton = event.target.closest('[data-close-dialog]');
    if (closeButton) {
      event.preventDefault();
      dialog.close(closeButton.dataset.closeDialog);
    }
  });
  document.body.append(dialog);
  dialog.showModal();
  return dialog;
};

/** Resolves with the dialog's return value. */
export const waitForClose = dialog =>
  new Promise(resolve =>
    dialog.addEventListener('close', () => resolve(dialog.returnValue)),
  );
