import {Router} from 'express';
import {z} from 'zod';
import {changePassword} from '../../resources/editors/passwords.js';
import {hasErrors, parseForm} from '../forms/formValues.js';
import {redirectWithToast, sendPage} from '../rendering.js';
import {checkCredentials, THROTTLED_MESSAGE} from './checkCredentials.js';
import {createNewPasswordSchema, MIN_PASSWORD_LENGTH} from './newPassword.js';
import {startSession} from './session.js';

const passwordSchema = createNewPasswordSchema({currentPassword: z.string()});

// Passwords are never sent back to the browser.
const sendAccountPage = (response, errors) =>
  sendPage(response, 'account', {
    form: {values: {}, errors},
    MIN_PASSWORD_LENGTH,
  });

export const createAccountRouter = dependencies => {
  const router = Router();

  router.get('/account', (request, response) => sendAccountPage(response, {}));

  router.post('/account', async (request, response) => {
    const {email} = response.locals.editor;
    const {values, errors} = parseForm(passwordSchema, request.body);
    const check = await checkCredentials(dependencies, request, {
      email,
      password: values.currentPassword,
    });
    if (!check.editor) {
      errors.currentPassword = check.isThrottled
        ? THROTTLED_MESSAGE
        : 'This is not your current password.';
    }
    if (hasErrors(errors)) {
      return sendAccountPage(response.status(422), errors);
    }

    const editor = await changePassword(dependencies.pool, {
      email,
      password: values.newPassword,
    });
    await startSession(dependencies, request, {
      editor,
      timeZone: request.session.timeZone,
    });
    return redirectWithToast(response, '/admin/account', 'Password changed');
  });

  return router;
};
