import pick from 'lodash-es/pick.js';
import {z} from 'zod';
import {findMediaByPaths} from '../../../resources/media/repository.js';
import {listProducts} from '../../../resources/products/repository.js';
import * as repository from '../../../resources/testimonials/editingRepository.js';
import {checkImagePaths} from '../../forms/schemas.js';
import {SECTIONS} from '../../sections.js';
import {
  checkConsent,
  CONSENT_FIELDS,
  CONSENT_METHODS,
  consentSchema,
  lacksConsent,
} from './consent.js';

const MAX_PHOTO_COUNT = 10;

const pickConsent = source => pick(source, Object.keys(consentSchema.shape));

const checkProductIds = async (pool, productIds) => {
  const knownIds = new Set((await listProducts(pool)).map(({id}) => id));
  return productIds.every(id => knownIds.has(id))
    ? undefined
    : 'A product that you chose has been deleted. Check the selection and save again.';
};

/** @type {import('../contentTypes.js').ContentType} */
export const testimonialType = {
  name: 'testimonial',
  section: SECTIONS.testimonial,
  description: 'Keep each experience in its own words, then translate it.',
  canNotify: false,
  isErasable: true,
  findProblem: shared =>
    lacksConsent(shared) ? 'No consent on file' : undefined,
  repository,

  versionFields: [
    {
      name: 'text',
      label: 'Text',
      format: 'text',
      maxLength: 5000,
      requiredMessage: 'Enter the original text.',
    },
  ],
  summarizeFields: ({text}) => ({title: text}),

  sharedFields: [
    {name: 'productIds', label: 'Products', format: 'products'},
    {name: 'photoPaths', label: 'Photos', format: 'images'},
    ...CONSENT_FIELDS,
  ],
  listMediaPaths: ({photoPaths}) => photoPaths,
  checkItem: async (pool, plan) => {
    const {productIds, photoPaths} = plan.item.shared;
    const mediaByPath = await findMediaByPaths(pool, photoPaths);
    return {
      productIds: await checkProductIds(pool, productIds),
      photoPaths: checkImagePaths(mediaByPath, photoPaths),
      ...checkConsent(plan),
    };
  },

  schema: consentSchema.extend({
    productIds: z.array(z.string()),
    photoPaths: z
      .array(z.string())
      .max(MAX_PHOTO_COUNT, `Use at most ${MAX_PHOTO_COUNT} photos.`),
  }),
  buildValues: shared => ({
    ...pickConsent(shared),
    productIds: shared.productIds ?? [],
    photoPaths: shared.photoPaths ?? [],
  }),
  buildSharedFields: values => ({
    ...pickConsent(values),
    productIds: [...new Set(values.productIds)],
    photoPaths: [...new Set(values.photoPaths)],
  }),
  loadReferences: async (pool, {productIds, photoPaths}) => {
    const products = await listProducts(pool);
    const mediaByPath = await findMediaByPaths(pool, photoPaths);
    return {
      selectedProducts: [...new Set(productIds)].flatMap(id =>
        products.filter(product => product.id === id),
      ),
      otherProducts: products.filter(
        ({id, isArchived}) => !isArchived && !productIds.includes(id),
      ),
      photos: photoPaths.flatMap(path => mediaByPath.get(path) ?? []),
      consentMethodOptions: ['', ...CONSENT_METHODS].map(method => ({
        value: method,
        label: method || 'Choose…',
      })),
    };
  },
  buildPreview: (values, references) => references,
};
