import express from 'express';
import {z} from 'zod';
import {withTransaction} from '../../db/withTransaction.js';
import {recordActivity} from '../../resources/activity/repository.js';
import {
  consumePasswordLink,
  findLinkAccount,
} from '../../resources/editors/passwordLinkRepository.js';
import {changePassword} from '../../resources/editors/passwords.js';
import {PageError} from '../errorPages.js';
import {hasErrors, parseForm} from '../forms/formValues.js';
import {redirectWithToast, sendView} from '../rendering.js';
import {createAnonymousCsrf} from './csrf.js';
import {createNewPasswordSchema, MIN_PASSWORD_LENGTH} from './newPassword.js';
import {startSession} from './session.js';

const passwordSchema = createNewPasswordSchema({
  token: z.string(),
  timeZone: z.string(),
});

/** The page that an invitation or a password link opens, without a sign-in. */
export const createPasswordLinkRouter = dependencies => {
  const {config, pool, clock} = dependencies;
  const router = express.Router();
  const csrf = createAnonymousCsrf(config);

  const loadAccount = async token => {
    const account = await findLinkAccount(pool, {token, now: clock.now()});
    if (!account) {
      throw new PageError(410);
    }
    return account;
  };

  const sendPasswordPage = (response, {account, token, errors}) =>
    sendView(response, 'setPassword', {
      account,
      form: {values: {token}, errors},
      csrfToken: csrf.generateToken(response.req),
      editor: undefined,
      MIN_PASSWORD_LENGTH,
    });

  const savePassword = ({email, isPending}, {token, newPassword}) =>
    withTransaction(pool, async client => {
      if (!(await consumePasswordLink(client, token))) {
        throw new PageError(410);
      }
      await recordActivity(client, {
        actor: email,
        action: 'edited',
        subject: 'Team',
        title: email,
        detail: isPending ? 'Accepted the invitation' : 'Used a password link',
        now: clock.now(),
      });
      return changePassword(client, {email, password: newPassword});
    });

  router.get('/set-password', async (request, response) => {
    const {token} = parseForm(passwordSchema, request.query).values;
    const account = await loadAccount(token);
    sendPasswordPage(response, {account, token, errors: {}});
  });

  router.post(
    '/set-password',
    express.urlencoded({limit: '16kb'}),
    csrf.csrfSynchronisedProtection,
    async (request, response) => {
      const {values, errors} = parseForm(passwordSchema, request.body);
      const {token, timeZone} = values;
      const account = await loadAccount(token);
      if (hasErrors(errors)) {
        return sendPasswordPage(response.status(422), {account, token, errors});
      }
      const editor = await savePassword(account, values);
      await startSession(dependencies, request, {editor, timeZone});
      return redirectWithToast(response, '/admin', 'Your password is set');
    },
  );

  return router;
};
