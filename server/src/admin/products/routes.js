import {Router} from 'express';
import {findProductUsage} from '../../resources/contentItems/usageRepository.js';
import {
  countProductTestimonials,
  deleteProduct,
  findProduct,
} from '../../resources/products/editingRepository.js';
import {listProducts} from '../../resources/products/repository.js';
import {buildSearchText} from '../../text/search.js';
import {addDeletionRoutes} from '../forms/addDeletionRoutes.js';
import {addEditingRoutes} from '../forms/addEditingRoutes.js';
import {loadListPage} from '../listPage.js';
import {sendPage} from '../rendering.js';
import {SECTIONS} from '../sections.js';
import {createProductForm} from './productForm.js';

const section = SECTIONS.product;

// The app loads the whole catalog at once, so it is small enough to filter here.
const searchProducts = async (pool, {searchTerms, limit, offset}) => {
  const products = (await listProducts(pool)).filter(({name}) =>
    searchTerms.every(term => buildSearchText(name).includes(term)),
  );
  return {
    items: products.slice(offset, offset + limit),
    totalCount: products.length,
  };
};

export const createProductEditingRouter = ({pool}) => {
  const router = Router();

  router.get(section.path, async (request, response) => {
    const list = await loadListPage(request, {}, filter =>
      searchProducts(pool, filter),
    );
    const testimonialCounts = await countProductTestimonials(
      pool,
      list.items.map(({id}) => id),
    );
    sendPage(response, 'products/list', {section, list, testimonialCounts});
  });

  addEditingRoutes(router, createProductForm(pool));
  addDeletionRoutes(router, {
    section,
    view: 'products/delete',
    findRecord: id => findProduct(pool, id),
    findUsage: ({id}) => findProductUsage(pool, id),
    deleteRecord: ({id}) => deleteProduct(pool, id),
  });

  return router;
};
