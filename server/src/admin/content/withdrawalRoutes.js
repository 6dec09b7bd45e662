import {findAnyContentItem} from '../../resources/contentItems/repository.js';
import {requireRecord} from '../errorPages.js';
import {resolveListUrl} from '../listPage.js';
import {redirectWithToast, sendView} from '../rendering.js';
import {eraseItem, getRetentionStart, RETENTION_DAYS} from './deletedItems.js';
import {saveContent} from './saving/saveContent.js';

/** Adds the routes that unpublish, delete, undelete and erase an item. */
export const addWithdrawalRoutes = (router, dependencies, contentType) => {
  const {pool, clock} = dependencies;
  const {section} = contentType;

  /** Also finds a deleted item. */
  const findItem = async ({params: {id}}) => {
    const item = await findAnyContentItem(pool, {
      contentType,
      id,
      now: clock.now(),
    });
    return item?.type === contentType.name ? item : undefined;
  };

  const applyIntent = (intent, {params}, {locals}) =>
    saveContent(dependencies, {
      contentType,
      id: params.id,
      editor: locals.editor,
      intent,
    });

  const returnToList = (request, response, toast) =>
    redirectWithToast(response, resolveListUrl(request, section), toast);

  /** Adds the page that asks about `action`, and its confirmed submission. */
  const addConfirmedRoute = (action, handleSubmission) =>
    router
      .route(`${section.path}/:id/${action}`)
      .get(async (request, response) =>
        sendView(response, `content/${action}`, {
          section,
          contentType,
          RETENTION_DAYS,
          record: requireRecord(await findItem(request)),
          actionUrl: request.baseUrl + request.path,
        }),
      )
      .post(handleSubmission);

  addConfirmedRoute('unpublish', async (request, response) => {
    await applyIntent('unpublish', request, response);
    await returnToList(request, response, 'Moved to drafts');
  });

  addConfirmedRoute('delete', async (request, response) => {
    const item = await findItem(request);
    if (!item || item.deletedAt) {
      const toast = `The ${section.noun} was already removed`;
      return returnToList(request, response, toast);
    }
    await applyIntent('delete', request, response);
    return returnToList(request, response, `The ${section.noun} was removed`);
  });

  router.post(`${section.path}/:id/undelete`, async (request, response) => {
    const now = clock.now();
    const item = requireRecord(await findItem(request));
    requireRecord((item.deletedAt ?? now) > getRetentionStart(now));
    await applyIntent('undelete', request, response);
    await redirectWithToast(
      response,
      `${section.url}/${item.id}`,
      `The ${section.noun} was restored`,
    );
  });

  if (contentType.isErasable) {
    addConfirmedRoute('erase', async (request, response) => {
      const item = await findItem(request);
      if (!item) {
        const toast = 'Already erased. Activity names any photo that was kept';
        return returnToList(request, response, toast);
      }
      const remainingMedia = await eraseItem(dependencies, {
        contentType,
        id: item.id,
        actor: response.locals.editor.email,
        reason: 'Consent withdrawn',
        now: clock.now(),
      });
      return remainingMedia.length > 0
        ? sendView(response, 'content/erased', {section, remainingMedia})
        : returnToList(request, response, `The ${section.noun} was erased`);
    });
  }
};
