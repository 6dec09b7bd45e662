// Handlers for page.route() that stand in for the server's response.

export const abortRequest = route => route.abort();

export const respondNever = () => {};

export const respondWithEmptyList = route =>
  route.fulfill({json: {items: [], nextCursor: null}});

export const respondWithServerError = route =>
  route.fulfill({status: 500, json: {code: 'internal_error'}});

export const createNotFoundHandler = code => route =>
  route.fulfill({status: 404, json: {code}});

/** Replaces the body of every article that the page requests. */
export const serveArticleBody = (page, bodyMarkdown) =>
  page.route('**/newsletters/*', async route => {
    const newsletter = await (await route.fetch()).json();
    await route.fulfill({json: {...newsletter, bodyMarkdown, videoUrls: []}});
  });
