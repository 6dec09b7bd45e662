// Handlers for page.route() that stand in for the server's answer.

export const respondNever = () => {};

export const respondWithEmptyList = route =>
  route.fulfill({json: {items: [], nextCursor: null}});

export const respondWithServerError = route =>
  route.fulfill({status: 500, json: {code: 'internal_error'}});
