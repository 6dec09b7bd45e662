import {z} from 'zod';
import {findMediaByPaths} from '../../resources/media/repository.js';
import {
  findProduct,
  insertProduct,
  updateProduct,
} from '../../resources/products/editingRepository.js';
import {parseForm} from '../forms/formValues.js';
import {revisionFields} from '../forms/revision.js';
import {checkImagePaths, createTextSchema} from '../forms/schemas.js';
import {SECTIONS} from '../sections.js';

const productSchema = z.object({
  ...revisionFields,
  name: createTextSchema(80).min(1, 'Enter a name.'),
  imagePath: z.string().min(1, 'Choose an image.'),
  shopPath: createTextSchema(300).regex(
    /^\/(?!\/)[^\s\p{C}\\]*$/u,
    'Enter only the part after the shop’s address, without spaces, such as /p/evening-tea.',
  ),
});

/** @returns {import('../forms/addEditingRoutes.js').RecordForm} */
export const createProductForm = pool => ({
  section: SECTIONS.product,
  view: 'products/form',

  findRecord: id => findProduct(pool, id),

  buildValues: storedProduct => ({...storedProduct}),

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

  saveRecord: async ({name, imagePath, shopPath}, storedProduct) => {
    const writeProduct = storedProduct ? updateProduct : insertProduct;
    await writeProduct(pool, {...storedProduct, name, imagePath, shopPath});
    return {url: SECTIONS.product.url, toast: 'Product saved'};
  },
});
