import {itemsWithdrawn} from './listCacheSlice';

/** For the `onQueryStarted` of one item: a null result removes it from the cached lists. */
export const removeIfWithdrawn = async (
  {resource, id},
  {dispatch, queryFulfilled},
) => {
  const {data} = await queryFulfilled.catch(() => ({}));
  if (data === null) {
    dispatch(itemsWithdrawn({resource, ids: [id]}));
  }
};
