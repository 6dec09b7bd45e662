import {createAdminRouter} from '../../src/admin/createAdminRouter.js';
import {parseConfig} from '../../src/config.js';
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

/** Every route of the back office, read from its router so that none is forgotten. */
export const ADMIN_ROUTES = listRoutes(
  createAdminRouter({config: parseConfig(buildEnvironment()), pool: {}}),
);
