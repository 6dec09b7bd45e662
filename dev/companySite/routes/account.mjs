import {Router} from 'express';
import {renderDetails, renderOrderSummary} from '../components.mjs';
import {requireSignIn} from '../cookies.mjs';
import {html} from '../html.mjs';
import {sendPage} from '../layout.mjs';
import {findProducts, TEST_ACCOUNT} from '../siteData.mjs';

const {displayName, memberId, email, verifiedSubdomain, photo} = TEST_ACCOUNT;

const AUTOSHIP_PRODUCTS = findProducts(['evening-tea', 'linden-drops']);

const MEMBER_SUMMARY = html`
  <div class="member">
    <img src="/media/${photo}" alt="" />
    <p><strong>${displayName}</strong><br />Member ID ${memberId}</p>
  </div>
`;

export const accountRouter = Router();

accountRouter.get('/account', requireSignIn, (request, response) =>
  sendPage(
    response,
    'Your account',
    html`
      ${MEMBER_SUMMARY}
      ${renderDetails([
        ['Email', email],
        ['Subdomain', verifiedSubdomain],
      ])}
      <a class="button" href="/autoship">Manage Autoship</a>
      <form method="post" action="/sign-out">
        <button class="secondary">Sign out</button>
      </form>
    `,
  ),
);

accountRouter.get('/autoship', requireSignIn, (request, response) =>
  sendPage(
    response,
    'Autoship',
    html`
      <p>Your box leaves the valley on the first Monday of each month.</p>
      ${renderOrderSummary(AUTOSHIP_PRODUCTS)}
      <a class="button secondary" href="/catalog">Browse the catalog</a>
    `,
  ),
);

accountRouter.get('/office', requireSignIn, (request, response) =>
  sendPage(
    response,
    'Your Office',
    html`
      ${MEMBER_SUMMARY}
      <h2>This month</h2>
      ${renderDetails([
        ['Customer orders', 14],
        ['New members', 3],
        ['Team volume', '1,240 points'],
        ['Commission', '€186.00'],
      ])}
      <a class="button" href="/r/${memberId}" target="_blank">
        View your referral page
      </a>
    `,
  ),
);

accountRouter
  .route('/account/delete')
  .all(requireSignIn)
  .get((request, response) =>
    sendPage(
      response,
      'Delete your account',
      html`
        ${MEMBER_SUMMARY}
        <p>
          This ends your membership and Autoship, and removes your public
          profile. It cannot be undone.
        </p>
        <form method="post">
          <button class="destructive">Delete my account</button>
        </form>
      `,
    ),
  )
  .post((request, response) =>
    response.clearCookie('session').redirect(303, '/account/deleted'),
  );

accountRouter.get('/account/deleted', (request, response) =>
  sendPage(
    response,
    'Account deleted',
    html`<p>You are signed out. On this site, the test login still works.</p>`,
  ),
);
