// Handlers for page.route() that stand in for the server's answer.

export const respondNever = () => {};

export const respondWithEmptyList = route =>
  route.fulfill({json: {items: [], nextCursor: null}});

export const respondWithServerError = route =>
  route.fulfill({status: 500, json: {code: 'internal_error'}});

/** Replaces the body of every article that the page requests. */
export const serveArticleBody = (page, bodyMarkdown) =>
  page.route('**/newsletters/*', async route => {
    const newsletter = await (await route.fetch()).json();
    await route.fulfill({json: {...newsletter, bodyMarkdown, videoUrls: []}});
  });
