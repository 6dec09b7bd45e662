import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import express from 'express';
import {readCookies} from './cookies.mjs';
import {html} from './html.mjs';
import {sendPage} from './layout.mjs';
import {accountRouter} from './routes/account.mjs';
import {checkoutRouter} from './routes/checkout.mjs';
import {informationRouter} from './routes/information.mjs';
import {shopRouter} from './routes/shop.mjs';
import {signInRouter} from './routes/signIn.mjs';

const serveDirectory = relativePath =>
  express.static(fileURLToPath(new URL(relativePath, import.meta.url)));

const sendNotFoundPage = (request, response) =>
  sendPage(
    response.status(404),
    'Page not found',
    html`<a class="button" href="/">Back to the shop</a>`,
  );

const createCompanySite = () =>
  express()
    .use('/media', serveDirectory('../seed/media'))
    .use(
      '/static',
      serveDirectory('static'),
      serveDirectory('../../node_modules/@fontsource/noto-serif/files'),
      serveDirectory('../../node_modules/@fontsource-variable/inter/files'),
    )
    .use(express.urlencoded(), readCookies)
    .use(shopRouter, checkoutRouter, signInRouter, accountRouter)
    .use(informationRouter, sendNotFoundPage);

/** Starts the stand-in for the company's site. `port` 0 selects a free port. */
export const startCompanySite = async (port, host = 'localhost') => {
  const server = createCompanySite().listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://localhost:${server.address().port}`,
    stop: () => {
      server.close();
      server.closeAllConnections();
    },
  };
};
