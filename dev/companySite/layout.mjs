import {html} from './html.mjs';
import {TEST_ACCOUNT} from './siteData.mjs';

const ACCOUNT_ICON = html`
  <svg viewBox="0 0 24 24" aria-hidden="true">
    <circle cx="12" cy="7.5" r="3.5" />
    <path d="M4.5 20v-1.5C4.5 16 8 14.5 12 14.5s7.5 1.5 7.5 4V20z" />
  </svg>
`;

const CART_ICON = html`
  <svg viewBox="0 0 24 24" aria-hidden="true">
    <path d="M2 3h3l3 13h11M6 6h15l-3 7H7.5" />
    <circle cx="9" cy="20" r="1" />
    <circle cx="17" cy="20" r="1" />
  </svg>
`;

const renderHeader = ({isSignedIn, cart}) => html`
  <header>
    <a class="announcement" href="/autoship">
      ${
        isSignedIn
          ? `Signed in as ${TEST_ACCOUNT.displayName} · Autoship`
          : 'Manage Autoship in your account'
      }
    </a>
    <nav aria-label="Main">
      <a class="wordmark" href="/">TILIA</a>
      <span class="muted">EN · €</span>
      <a class="icon" href="/account" aria-label="Account">${ACCOUNT_ICON}</a>
      <a class="icon" href="/cart" aria-label="Cart (${cart.length})">
        ${CART_ICON} ${cart.length > 0 ? html`<b>${cart.length}</b>` : ''}
      </a>
    </nav>
  </header>
`;

export const sendDocument = (response, title, content) => {
  const {markup} = html`
    <!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Tilia</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/static/layout.css" />
        <link rel="stylesheet" href="/static/content.css" />
        <script src="/static/previewBridge.js"></script>
      </head>
      <body>
        ${renderHeader(response.locals)}
        <main>${content}</main>
        <footer>
          <a href="/support">Support</a>
          <a href="/privacy" target="_blank">Privacy</a>
          <p>A development stand-in. Nothing is charged, sent or stored.</p>
        </footer>
      </body>
    </html>
  `;
  response.set('Cache-Control', 'no-cache').send(markup);
};

/** Sends a document whose `title` is also its heading. */
export const sendPage = (response, title, content) =>
  sendDocument(response, title, [html`<h1>${title}</h1>`, content]);
