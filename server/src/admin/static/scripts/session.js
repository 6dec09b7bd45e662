import {DIALOG_CONTENT, openDialog, waitForClose} from './dialogs.js';
import {
  encodeForm,
  readCsrfToken,
  reportRequestErrors,
  RequestError,
  selectFromResponse,
  sendRequest,
} from './http.js';

// It redirects a signed-in editor to the account page, which is the cheapest one.
const SIGN_IN_URL = '/admin/sign-in?returnTo=/admin/account';

export const fillTimeZone = form => {
  form.elements.timeZone.value =
    Intl.DateTimeFormat().resolvedOptions().timeZone;
};

export const setUpSignInForm = form => {
  fillTimeZone(form);
  // After a failed attempt, the server fills in the email address.
  const {email, password} = form.elements;
  if (!form.contains(document.activeElement)) {
    (email.defaultValue ? password : email).focus();
  }
};

const isSignedIn = ({page}) => page.querySelector('.account') !== null;

/** Resolves with the new session's CSRF token, or with '' if the editor cancels. */
const promptForSignIn = signInResponse => {
  const dialog = openDialog(selectFromResponse(signInResponse, DIALOG_CONTENT));
  setUpSignInForm(dialog.firstElementChild);
  dialog.addEventListener('submit', event => {
    event.preventDefault();
    const form = event.target;
    reportRequestErrors(form, async () => {
      const response = await sendRequest(form.action, {
        body: encodeForm(form),
        csrfToken: form.elements.csrfToken.value,
      });
      if (isSignedIn(response)) {
        dialog.close(readCsrfToken(response.page));
      } else {
        form.replaceWith(selectFromResponse(response, DIALOG_CONTENT));
        setUpSignInForm(dialog.firstElementChild);
      }
    });
  });
  return waitForClose(dialog);
};

const renewSession = async () => {
  const response = await sendRequest(SIGN_IN_URL);
  // After a sign-in in another tab, only this page's token is out of date.
  const csrfToken = isSignedIn(response)
    ? readCsrfToken(response.page)
    : await promptForSignIn(response);
  if (!csrfToken) {
    throw new RequestError(
      'You are signed out, so nothing was saved. Try again to sign in.',
    );
  }
  document.querySelector('meta[name="csrf-token"]').content = csrfToken;
  for (const input of document.getElementsByName('csrfToken')) {
    input.value = csrfToken;
  }
};

/** Like sendRequest, but an expired sign-in is renewed without leaving the page. */
export const sendEditorRequest = async (url, options) => {
  const response = await sendRequest(url, options);
  if (![401, 403].includes(response.status)) {
    return response;
  }
  await renewSession();
  return sendRequest(url, options);
};
