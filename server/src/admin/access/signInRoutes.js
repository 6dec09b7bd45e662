import express from 'express';
import {z} from 'zod';
import {readFormValues} from '../forms/formValues.js';
import {redirectWithToast, sendView} from '../rendering.js';
import {checkCredentials, THROTTLED_MESSAGE} from './checkCredentials.js';
import {createAnonymousCsrf} from './csrf.js';
import {endSession, startSession} from './session.js';

const signInSchema = z.object({
  email: z.string(),
  password: z.string(),
  timeZone: z.string(),
  returnTo: z
    .string()
    .regex(/^\/admin\/[!-~]*$/)
    .catch('/admin'),
});

const parseSignInForm = source =>
  signInSchema.parse(readFormValues(signInSchema, source));

export const createSignInRouter = dependencies => {
  const router = express.Router();
  const csrf = createAnonymousCsrf(dependencies.config);

  const sendSignInPage = (request, response, {email, returnTo, failure}) =>
    sendView(response, 'signIn', {
      form: {values: {email, returnTo}, errors: {}},
      failure,
      toast: 'signedOut' in request.query && 'You are signed out',
      csrfToken: csrf.generateToken(request),
      editor: undefined,
    });

  router.get('/sign-in', (request, response) => {
    const {returnTo} = parseSignInForm(request.query);
    if (response.locals.editor) {
      response.redirect(303, returnTo);
    } else {
      sendSignInPage(request, response, {returnTo});
    }
  });

  const parseBody = express.urlencoded({limit: '16kb'});
  router.post('/sign-in', parseBody, async (request, response) => {
    const values = parseSignInForm(request.body);
    const rejectSignIn = (status, failure) =>
      sendSignInPage(request, response.status(status), {...values, failure});

    if (!csrf.isRequestValid(request)) {
      return rejectSignIn(403, 'This page had expired. Sign in again.');
    }
    const {editor, isThrottled} = await checkCredentials(
      dependencies,
      request,
      values,
    );
    if (isThrottled) {
      return rejectSignIn(429, THROTTLED_MESSAGE);
    }
    if (!editor) {
      return rejectSignIn(401, 'The email address or the password is wrong.');
    }
    await startSession(dependencies, request, {
      editor,
      timeZone: values.timeZone,
    });
    return redirectWithToast(response, values.returnTo);
  });

  // It takes no CSRF token, so that it works from a tab of an earlier sign-in.
  // A form on another site cannot use it, because the session cookie is SameSite.
  router.post('/sign-out', async (request, response) => {
    await endSession(request);
    response.redirect(303, '/admin/sign-in?signedOut');
  });

  return router;
};
