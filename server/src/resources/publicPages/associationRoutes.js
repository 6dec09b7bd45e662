import {Router} from 'express';
import {rejectUnknownPath} from '../../middleware/errorHandler.js';
import {PUBLIC_PAGE_PATHS} from './sharedPage.js';

const APPLICATION_ID = 'app.tilia.members';

const buildAppleAssociation = teamId => ({
  applinks: {
    details: [
      {
        appIDs: [`${teamId}.${APPLICATION_ID}`],
        components: PUBLIC_PAGE_PATHS.map(path => ({'/': `${path}/*`})),
      },
    ],
  },
});

const buildAndroidAssetLinks = fingerprints => [
  {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: APPLICATION_ID,
      sha256_cert_fingerprints: fingerprints,
    },
  },
];

/** The files under /.well-known by which iOS and Android let the app open this host's links. */
export const createAssociationRouter = ({config}) => {
  const {appleTeamId, androidCertificateFingerprints} = config;
  const router = Router();
  if (appleTeamId) {
    router.get('/apple-app-site-association', (request, response) =>
      response.json(buildAppleAssociation(appleTeamId)),
    );
  }
  if (androidCertificateFingerprints) {
    router.get('/assetlinks.json', (request, response) =>
      response.json(buildAndroidAssetLinks(androidCertificateFingerprints)),
    );
  }
  router.use(rejectUnknownPath);
  return router;
};
