// Operates the stand-in company site inside the preview's current screen.
import {TEST_ACCOUNT} from '../../dev/companySite/siteData.mjs';

export const SIGNED_IN_TEXT = `Signed in as ${TEST_ACCOUNT.displayName}`;

export const getSite = page =>
  page.locator('iframe:not([aria-hidden="true"] *)').contentFrame();

export const getSiteHeading = (page, name) =>
  getSite(page).getByRole('heading', {name, exact: true});

export const pressSiteLink = (page, name) =>
  getSite(page).getByRole('link', {name, exact: true}).click();

export const pressSiteButton = (page, name) =>
  getSite(page).getByRole('button', {name, exact: true}).click();

/** Submits the sign-in form, which the current screen must show. */
export const signIn = async page => {
  await getSite(page).getByLabel('Email').fill(TEST_ACCOUNT.email);
  await getSite(page).getByLabel('Password').fill(TEST_ACCOUNT.password);
  await pressSiteButton(page, 'Sign in');
  await getSite(page).getByText(SIGNED_IN_TEXT).waitFor();
};

/** Goes from the signed-out home page to the checkout form. */
export const openCheckout = async page => {
  await pressSiteLink(page, /Linden Honey/);
  await pressSiteButton(page, 'Add to cart');
  await pressSiteLink(page, 'Check out');
  await signIn(page);
};
