import {z} from 'zod';
import {findMediaByPaths} from '../../resources/media/repository.js';
import {findProduct} from '../../resources/products/editingRepository.js';
import {digestClaims} from '../content/saving/claimReview.js';
import {hasErrors, parseForm} from '../forms/formValues.js';
import {checkImagePaths, createTextSchema} from '../forms/schemas.js';
import {SECTIONS} from '../sections.js';
import {findNameClaims} from './findNameClaims.js';
import {storeProduct} from './productChanges.js';

const productSchema = z.object({
  name: createTextSchema(80).min(1, 'Enter a name.'),
  imagePath: z.string().min(1, 'Choose an image.'),
  shopPath: createTextSchema(300).regex(
    /^\/(?!\/)[^\s\p{C}\\]*$/u,
    'Enter only the part after the shop’s address, without spaces, such as /p/evening-tea.',
  ),
  isArchived: z.string(),
  claimReview: z.string(),
});

/** @returns {import('../forms/addEditingRoutes.js').RecordForm} */
export const createProductForm = ({pool, clock}) => ({
  section: SECTIONS.product,
  view: 'products/form',

  findRecord: id => findProduct(pool, id),

  buildForm: (request, {stored}) => ({values: {...stored}, errors: {}}),

  parseBody: async body => {
    const {values, errors} = parseForm(productSchema, body);
    const paths = [values.imagePath];
    errors.imagePath ??= checkImagePaths(
      await findMediaByPaths(pool, paths),
      paths,
    );
    return {values, errors};
  },

  loadViewContext: async ({values}) => ({
    mediaByPath: await findMediaByPaths(pool, [values.imagePath]),
  }),

  saveRecord: async ({values, errors}, {id, identity, stored, editor}) => {
    if (hasErrors(errors)) {
      return {errors};
    }
    const claims =
      values.name === stored?.name
        ? []
        : await findNameClaims(pool, values.name);
    const claimDigest = digestClaims(claims);
    const hasClaims = claims.length > 0;
    if (hasClaims && values.claimReview !== claimDigest) {
      const view = 'content/saveConfirmation';
      return {confirmation: {view, title: values.name, claims, claimDigest}};
    }
    const isSaved = await storeProduct(
      {pool, clock},
      {
        product: {
          ...values,
          ...identity,
          id,
          isArchived: Boolean(values.isArchived),
        },
        stored,
        editor,
        hasClaims,
      },
    );
    return isSaved
      ? {url: SECTIONS.product.url, toast: 'Product saved'}
      : {conflict: await findProduct(pool, id)};
  },
});
