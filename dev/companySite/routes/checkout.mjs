import {Router} from 'express';
import {formatTotal, renderField, renderOrderSummary} from '../components.mjs';
import {COOKIE_OPTIONS, requireSignIn} from '../cookies.mjs';
import {html} from '../html.mjs';
import {sendPage} from '../layout.mjs';

// No app handles this scheme, so the link shows the app's message for that case.
const BANK_APP_URL = 'examplebank://approve';

const requireCart = (request, response, next) =>
  response.locals.cart.length > 0 ? next() : response.redirect('/cart');

export const checkoutRouter = Router();

checkoutRouter
  .route('/cart')
  .get((request, response) => {
    const {cart} = response.locals;
    const content =
      cart.length > 0
        ? html`
            ${renderOrderSummary(cart)}
            <a class="button" href="/checkout">Check out</a>
          `
        : html`
            <p>Your cart is empty.</p>
            <a class="button" href="/catalog">Browse the catalog</a>
          `;
    sendPage(response, 'Your cart', content);
  })
  .post((request, response) => {
    const slugs = response.locals.cart.map(({slug}) => slug);
    response
      .cookie('cart', [...slugs, request.body.slug].join(), COOKIE_OPTIONS)
      .redirect(303, '/cart');
  });

checkoutRouter
  .route('/checkout')
  .all(requireSignIn, requireCart)
  .get((request, response) =>
    sendPage(
      response,
      'Checkout',
      html`
        ${renderOrderSummary(response.locals.cart)}
        <form method="post">
          ${renderField({label: 'Street', name: 'street'})}
          ${renderField({label: 'City', name: 'city'})}
          <button>Continue to payment</button>
        </form>
      `,
    ),
  )
  .post((request, response) => response.redirect(303, '/bank'));

checkoutRouter
  .route('/bank')
  .all(requireSignIn, requireCart)
  .get((request, response) =>
    sendPage(
      response,
      'Example Bank',
      html`
        <p>Approve ${formatTotal(response.locals.cart)} to Tilia.</p>
        <form method="post"><button>Approve payment</button></form>
        <a class="button secondary" href="${BANK_APP_URL}">Open the bank app</a>
      `,
    ),
  )
  .post((request, response) =>
    response.clearCookie('cart').redirect(303, '/order-confirmation'),
  );

checkoutRouter.get('/order-confirmation', (request, response) =>
  sendPage(
    response,
    'Thank you for your order',
    html`
      <p>We are packing it now, and will write when it is on its way.</p>
      <a class="button" href="/">Back to the shop</a>
    `,
  ),
);
