import {parsePage} from './backOffice.js';
import {createEvent, createNewsletter} from './factories.js';
import {fetchItems} from './requests.js';

/** Returns the response, with the parsed page as `$`. */
export const openPublicPage = async (server, url, headers = {}) =>
  parsePage(await server.client.get(url).set(headers));

/** Each publishes an item, and returns it with the `path` of its English page. */
export const PUBLISH_BY_PAGE_NAME = {
  article: async (server, fields) => {
    const item = await createNewsletter(server, fields);
    const [{id}] = await fetchItems(server, '/newsletters?lang=en');
    return {...item, path: `/articles/${id}`};
  },
  event: async (server, fields) => {
    const item = await createEvent(server, fields);
    return {...item, path: `/invitations/${item.id}`};
  },
};
