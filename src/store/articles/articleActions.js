import {createAction} from '@reduxjs/toolkit';

/** The payload is the current NewsletterSummary of one or more articles. */
export const summariesReceived = createAction('articles/summariesReceived');

/** The payload is the IDs of newsletters that our server reported as unpublished. */
export const articlesWithdrawn = createAction('articles/articlesWithdrawn');

/** The user refreshed News or Saved. */
export const revalidationRequested = createAction(
  'articles/revalidationRequested',
);
