import {
  TILIA_ACCOUNT_DELETION_URL,
  TILIA_API_URL,
  TILIA_BUSINESS_DOMAIN,
  TILIA_CATALOG_URL,
  TILIA_OFFICE_URL,
  TILIA_PRESENTATIONS_URL,
  TILIA_PRIVACY_URL,
  TILIA_PROFILE_URL,
  TILIA_REFERRAL_PARAMETER,
  TILIA_REGISTRATION_URL,
  TILIA_SHOP_URL,
  TILIA_SUPPORT_URL,
} from '@env';

/** The company's URLs, inlined at build time. See docs/configuration.md. */
export const buildConfig = {
  apiUrl: TILIA_API_URL,
  shopUrl: TILIA_SHOP_URL,
  officeUrl: TILIA_OFFICE_URL,
  registrationUrl: TILIA_REGISTRATION_URL,
  presentationsUrl: TILIA_PRESENTATIONS_URL,
  catalogUrl: TILIA_CATALOG_URL,
  supportUrl: TILIA_SUPPORT_URL,
  profileUrl: TILIA_PROFILE_URL,
  privacyUrl: TILIA_PRIVACY_URL,
  accountDeletionUrl: TILIA_ACCOUNT_DELETION_URL,
  businessDomain: TILIA_BUSINESS_DOMAIN,
  referralParameter: TILIA_REFERRAL_PARAMETER,
};
