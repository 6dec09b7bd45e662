import {html} from './html.mjs';

export const formatPrice = euros => `€${euros.toFixed(2)}`;

export const formatTotal = products =>
  formatPrice(products.reduce((sum, {price}) => sum + price, 0));

export const renderCover = fileName =>
  html`<img class="cover" src="/media/${fileName}" alt="" />`;

/** `rows` are pairs of a label and a value. */
export const renderDetails = rows => html`
  <dl>
    ${rows.map(
      ([label, value]) => html`
        <div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>
      `,
    )}
  </dl>
`;

export const renderOrderSummary = products =>
  renderDetails([
    ...products.map(({name, price}) => [name, formatPrice(price)]),
    ['Total', formatTotal(products)],
  ]);

export const renderProductGrid = products => html`
  <div class="products">
    ${products.map(
      ({slug, name, image, price}) => html`
        <a href="/p/${slug}">
          <img class="packshot" src="/media/${image}" alt="" />
          <strong>${name}</strong>
          <span class="muted">${formatPrice(price)}</span>
        </a>
      `,
    )}
  </div>
`;

export const renderField = ({label, name, type = 'text', value}) => html`
  <label>
    ${label}
    <input name="${name}" type="${type}" value="${value}" required />
  </label>
`;
