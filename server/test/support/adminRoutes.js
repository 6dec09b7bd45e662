import isEqual from 'lodash-es/isEqual.js';
import uniqWith from 'lodash-es/uniqWith.js';
import {createAdminRouter} from '../../src/admin/createAdminRouter.js';
import {parseConfig} from '../../src/config.js';
import {createResponseCache} from '../../src/middleware/responseCache.js';
import {createEditor} from '../../src/resources/editors/passwords.js';
import {
  createAdvice,
  createEvent,
  createMedia,
  createNewsletter,
  createProduct,
  createProfile,
  createTestimonial,
} from './factories.js';
import {buildEnvironment} from './testServer.js';

const listRoutes = router =>
  router.stack.flatMap(({route, handle}) => {
    if (!route) {
      return handle.stack ? listRoutes(handle) : [];
    }
    return [route.path].flat().flatMap(path =>
      Object.keys(route.methods).map(method => ({
        method,
        path: `/admin${path}`,
      })),
    );
  });

const adminRouter = createAdminRouter({
  config: parseConfig(buildEnvironment()),
  pool: {},
  responseCache: createResponseCache(),
});

/** Every route of the back office, read from its router so that none is forgotten. */
export const ADMIN_ROUTES = uniqWith(listRoutes(adminRouter), isEqual)
  // These are the rules of the route guard.
  .filter(({method}) => method !== '_all');

/** The routes that need a sign-in. */
export const PROTECTED_ROUTES = ADMIN_ROUTES.filter(
  ({path}) => !/\/(sign-in|sign-out|set-password)$/.test(path),
);

/** Stores `text` in one record of each section, and lists the URLs of `method` on them. */
export const createRecordUrls = async (server, method, text) => {
  const media = await createMedia(server, {originalName: text});
  const product = await createProduct(server, {
    name: text,
    shopPath: `/${text}`,
    imagePath: media.path,
  });
  await createProfile(server, {
    memberId: 'AB01',
    displayName: text,
    referralUrl: text,
  });
  const recordsBySlug = {
    newsletters: await createNewsletter(server, {
      title: text,
      topic: text,
      excerpt: text,
      bodyMarkdown: text,
      coverPath: media.path,
      notifyReaders: true,
    }),
    testimonials: await createTestimonial(server, {
      text,
      productIds: [product.id],
      photoPaths: [media.path],
    }),
    events: await createEvent(server, {
      title: text,
      location: text,
      description: text,
      registrationLinks: [{label: text, url: text}],
    }),
    advice: await createAdvice(server, {question: text, answer: text}),
    products: product,
    media: {id: media.path.replace('/media/', '')},
    members: {id: 'AB01'},
    team: await createEditor(server.pool, {email: text, password: text}),
    'claim-terms': {id: 'en'},
  };
  return ADMIN_ROUTES.filter(
    route => route.method === method && route.path !== '/admin/set-password',
  ).map(({path}) => path.replace(':id', recordsBySlug[path.split('/')[2]]?.id));
};
