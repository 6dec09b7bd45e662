// Each change is stored in one transaction with its entry in Activity.
import {withTransaction} from '../../db/withTransaction.js';
import {recordActivity} from '../../resources/activity/repository.js';
import {
  deleteProduct,
  saveProduct,
} from '../../resources/products/editingRepository.js';
import {formatSaveDetail} from '../content/saving/describeSave.js';

const describeArchiving = (product, stored) => {
  if (product.isArchived === Boolean(stored?.isArchived)) {
    return '';
  }
  return product.isArchived ? 'Archived' : 'Taken out of the archive';
};

/** Returns false when a concurrent editor has saved the product. */
export const storeProduct = (
  {pool, clock},
  {product, stored, editor, hasClaims},
) =>
  withTransaction(pool, async client => {
    if (!(await saveProduct(client, product))) {
      return false;
    }
    await recordActivity(client, {
      actor: editor.email,
      action: stored ? 'edited' : 'created',
      subject: 'Product',
      title: product.name,
      detail: formatSaveDetail([describeArchiving(product, stored)], {
        hasClaims,
      }),
      now: clock.now(),
    });
    return true;
  });

export const removeProduct = ({pool, clock}, {product, editor}) =>
  withTransaction(pool, async client => {
    await deleteProduct(client, product.id);
    await recordActivity(client, {
      actor: editor.email,
      action: 'deleted',
      subject: 'Product',
      title: product.name,
      now: clock.now(),
    });
  });
