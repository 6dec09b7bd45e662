import {z} from 'zod';
import {LANGUAGE_CODES} from '../../../apiSpec.js';
import {findMediaByPaths} from '../../../resources/media/repository.js';
import {listProducts} from '../../../resources/products/repository.js';
import {
  findTestimonialItem,
  listTestimonialItems,
  saveTestimonial,
} from '../../../resources/testimonials/editingRepository.js';
import {checkImagePaths, createTextSchema} from '../../forms/schemas.js';
import {PRIMARY_LANGUAGE} from '../../languages.js';
import {SECTIONS} from '../../sections.js';
import {publicationSchema} from '../publication.js';

const MAX_PHOTO_COUNT = 10;

const checkOriginalText = ({originalLang, versions}) =>
  versions.some(({lang}) => lang === originalLang)
    ? undefined
    : 'Enter the original text in the tab of this language.';

const checkProductIds = (productIds, selectedProducts) =>
  new Set(productIds).size === selectedProducts.length
    ? undefined
    : 'A product that you chose has been deleted. Check the selection and save again.';

/** @type {import('../contentTypes.js').ContentType} */
export const testimonialType = {
  name: 'testimonial',
  section: SECTIONS.testimonial,
  description: 'Keep each experience in its own words, then translate it.',
  canNotify: false,

  schema: publicationSchema.extend({
    originalLang: z.enum(LANGUAGE_CODES, 'Choose the original language.'),
    productIds: z.array(z.string()),
    photoPaths: z
      .array(z.string())
      .max(MAX_PHOTO_COUNT, `Use at most ${MAX_PHOTO_COUNT} photos.`),
  }),
  versionSchema: z.object({
    text: createTextSchema(5000).min(1, 'Enter the text.'),
  }),

  findItem: findTestimonialItem,
  listItems: listTestimonialItems,
  saveItem: saveTestimonial,

  buildValues: item => ({
    originalLang: item?.originalLang ?? PRIMARY_LANGUAGE,
    productIds: item?.productIds ?? [],
    photoPaths: item?.photoPaths ?? [],
  }),

  buildItemFields: ({originalLang, productIds, photoPaths}) => ({
    originalLang,
    productIds: [...new Set(productIds)],
    photoPaths: [...new Set(photoPaths)],
  }),

  loadReferences: async (pool, {productIds, photoPaths}) => {
    const products = await listProducts(pool);
    return {
      selectedProducts: [...new Set(productIds)].flatMap(id =>
        products.filter(product => product.id === id),
      ),
      otherProducts: products.filter(({id}) => !productIds.includes(id)),
      mediaByPath: await findMediaByPaths(pool, photoPaths),
    };
  },

  checkReferences: (values, {selectedProducts, mediaByPath}) => ({
    originalLang: checkOriginalText(values),
    productIds: checkProductIds(values.productIds, selectedProducts),
    photoPaths: checkImagePaths(mediaByPath, values.photoPaths),
  }),

  buildPreview: ({photoPaths}, {selectedProducts, mediaByPath}) => ({
    selectedProducts,
    photos: photoPaths.flatMap(path => mediaByPath.get(path) ?? []),
  }),
};
