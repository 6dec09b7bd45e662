import {Router} from 'express';
import {formatPrice, renderProductGrid} from '../components.mjs';
import {html} from '../html.mjs';
import {sendDocument, sendPage} from '../layout.mjs';
import {findProducts, MEMBERS, PRODUCTS} from '../siteData.mjs';

const FEATURED_PRODUCTS = findProducts([
  'linden-honey',
  'room-mist',
  'green-blend',
  'day-cream',
]);

export const shopRouter = Router();

shopRouter.get('/', (request, response) =>
  sendDocument(
    response,
    'Shop',
    html`
      <img class="hero" src="/media/cover-amber-bottles.jpg" alt="" />
      <div class="heading">
        <h1>The summer range</h1>
        <a href="/catalog">See all</a>
      </div>
      ${renderProductGrid(FEATURED_PRODUCTS)}
    `,
  ),
);

shopRouter.get('/catalog', (request, response) =>
  sendPage(response, 'Catalog', renderProductGrid(PRODUCTS)),
);

for (const {slug, name, image, price, description} of PRODUCTS) {
  shopRouter.get(`/p/${slug}`, (request, response) =>
    sendDocument(
      response,
      name,
      html`
        <img class="packshot large" src="/media/${image}" alt="" />
        <div class="heading">
          <h1>${name}</h1>
          <strong>${formatPrice(price)}</strong>
        </div>
        <p>${description}</p>
        <form method="post" action="/cart">
          <button name="slug" value="${slug}">Add to cart</button>
        </form>
      `,
    ),
  );
}

// Members imported through the back office have referral links too.
shopRouter.get('/r/:memberId', (request, response) => {
  const memberId = request.params.memberId.toUpperCase();
  const member = MEMBERS.find(candidate => candidate.memberId === memberId);
  sendPage(
    response,
    `${member?.displayName ?? `Member ${memberId}`} invites you`,
    html`
      <p>Discover the range, or join Tilia with sponsor ID ${memberId}.</p>
      <a class="button" href="/register">Become a member</a>
      ${renderProductGrid(FEATURED_PRODUCTS)}
    `,
  );
});
