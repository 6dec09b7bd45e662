import {Router} from 'express';
import partition from 'lodash-es/partition.js';
import {findProductUsage} from '../../resources/contentItems/usageRepository.js';
import {
  countProductTestimonials,
  findProduct,
} from '../../resources/products/editingRepository.js';
import {listProducts} from '../../resources/products/repository.js';
import {buildSearchText} from '../../text/search.js';
import {addDeletionRoutes} from '../forms/addDeletionRoutes.js';
import {addEditingRoutes} from '../forms/addEditingRoutes.js';
import {createFilterSchema, loadListPage} from '../listPage.js';
import {sendPage} from '../rendering.js';
import {SECTIONS} from '../sections.js';
import {removeProduct} from './productChanges.js';
import {createProductForm} from './productForm.js';

const section = SECTIONS.product;

const filterFields = {state: createFilterSchema(['active', 'archived'])};

const hasEveryTerm = (name, searchTerms) => {
  const searchText = buildSearchText(name);
  return searchTerms.every(term => searchText.includes(term));
};

// The app loads the whole catalog at once, so it is small enough to filter here.
const searchProducts = async (pool, {state, searchTerms, limit, offset}) => {
  const matches = (await listProducts(pool)).filter(
    ({name}) => searchTerms.length === 0 || hasEveryTerm(name, searchTerms),
  );
  const [archived, active] = partition(matches, 'isArchived');
  const products = {active, archived}[state] ?? matches;
  return {
    items: products.slice(offset, offset + limit),
    counts: {
      all: matches.length,
      active: active.length,
      archived: archived.length,
    },
    totalCount: products.length,
  };
};

export const createProductEditingRouter = dependencies => {
  const {pool} = dependencies;
  const router = Router();

  router.get(section.path, async (request, response) => {
    const list = await loadListPage(request, {filterFields}, filter =>
      searchProducts(pool, filter),
    );
    const testimonialCounts = await countProductTestimonials(
      pool,
      list.items.map(({id}) => id),
    );
    sendPage(response, 'products/list', {section, list, testimonialCounts});
  });

  addEditingRoutes(router, createProductForm(dependencies));
  addDeletionRoutes(router, {
    section,
    view: 'products/delete',
    findRecord: id => findProduct(pool, id),
    findUsage: ({id}) => findProductUsage(pool, id),
    deleteRecord: (product, editor) =>
      removeProduct(dependencies, {product, editor}),
  });

  return router;
};
