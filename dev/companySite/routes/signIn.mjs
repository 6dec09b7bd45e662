import {Router} from 'express';
import {renderDetails, renderField} from '../components.mjs';
import {COOKIE_OPTIONS} from '../cookies.mjs';
import {html} from '../html.mjs';
import {sendPage} from '../layout.mjs';
import {TEST_ACCOUNT} from '../siteData.mjs';

const LOCAL_PATH_PATTERN = /^(\/[\w-]+)+$/;

const sendSignInPage = (response, {email, error} = {}) =>
  sendPage(
    response,
    'Sign in',
    html`
      <form method="post">
        ${renderField({label: 'Email', name: 'email', type: 'email', value: email})}
        ${renderField({label: 'Password', name: 'password', type: 'password'})}
        ${error && html`<p class="error" role="alert">${error}</p>`}
        <button>Sign in</button>
      </form>
      <h2>Test login</h2>
      ${renderDetails([
        ['Email', TEST_ACCOUNT.email],
        ['Password', TEST_ACCOUNT.password],
      ])}
    `,
  );

export const signInRouter = Router();

signInRouter
  .route('/sign-in')
  .get((request, response) => sendSignInPage(response))
  .post((request, response) => {
    const {email = '', password} = request.body;
    const {next} = request.query;
    if (
      email.toLowerCase() !== TEST_ACCOUNT.email ||
      password !== TEST_ACCOUNT.password
    ) {
      const error = 'The email or the password is incorrect.';
      sendSignInPage(response.status(422), {email, error});
      return;
    }
    response
      .cookie('session', TEST_ACCOUNT.memberId, COOKIE_OPTIONS)
      .redirect(303, LOCAL_PATH_PATTERN.test(next) ? next : '/');
  });

signInRouter.post('/sign-out', (request, response) =>
  response.clearCookie('session').redirect(303, '/'),
);
