import {findContentItem} from '../../resources/contentItems/repository.js';
import {requireRecord} from '../errorPages.js';

/** Returns the item, or throws the 404 page. */
export const loadItem = async ({pool, clock}, contentType, id) =>
  requireRecord(
    await findContentItem(pool, {contentType, id, now: clock.now()}),
  );
