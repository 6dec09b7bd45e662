import {
  buildProduct,
  buildTestimonial,
} from '../../../../test/support/builders';
import {
  failLoad,
  finishLoad,
  getLoadedUrls,
  setUpNativeWebView,
} from '../../../../test/support/nativeWebView';
import {setUpTestApp} from '../../../../test/support/testApp';
import {openTab, pressButton} from '../../../../test/support/user';

const HOME_URL = 'https://shop.example';
const PRODUCT_URL = 'https://shop.example/p/evening-tea';

const app = setUpTestApp();
setUpNativeWebView(app);

beforeEach(() => {
  const product = buildProduct({shopPath: '/p/evening-tea'});
  app.backend.content.products = [product];
  app.backend.content.testimonials = [
    buildTestimonial({text: 'Lovely', productIds: [product.id]}),
  ];
  return app.launch();
});

const viewProductInShop = async () => {
  await openTab('Testimonials');
  await pressButton(/Lovely/);
  await pressButton(/View in Shop/);
};

const continueToCart = async () => {
  await finishLoad(PRODUCT_URL);
  await finishLoad('https://shop.example/cart', {canGoBack: true});
};

it('loads only the product when the Shop has not been visited', async () => {
  await viewProductInShop();

  expect(getLoadedUrls()).toEqual([PRODUCT_URL]);
});

it('leads from that product to the home page on Previous page', async () => {
  await viewProductInShop();
  await finishLoad(PRODUCT_URL);

  await pressButton('Previous page');

  expect(getLoadedUrls()).toEqual([PRODUCT_URL, HOME_URL]);
});

it('loads the product in a Shop that is already open', async () => {
  await openTab('Shop');
  await finishLoad(HOME_URL);

  await viewProductInShop();

  expect(getLoadedUrls()).toEqual([HOME_URL, PRODUCT_URL]);
});

it('loads the same product again on a second press', async () => {
  await viewProductInShop();
  await continueToCart();

  await viewProductInShop();

  expect(getLoadedUrls()).toEqual([PRODUCT_URL, PRODUCT_URL]);
});

it('loads the same product again after it failed to load', async () => {
  await viewProductInShop();
  await failLoad(PRODUCT_URL);

  await viewProductInShop();

  expect(getLoadedUrls()).toEqual([PRODUCT_URL, PRODUCT_URL]);
});

it('does not return to the product on a tab press', async () => {
  await viewProductInShop();
  await continueToCart();

  await openTab('Testimonials');
  await openTab('Shop');
  await openTab('Shop');

  expect(getLoadedUrls()).toEqual([PRODUCT_URL]);
});

it('does not return to the product when a stack screen closes', async () => {
  await viewProductInShop();
  await continueToCart();

  await pressButton('More');
  await pressButton('Back');

  expect(getLoadedUrls()).toEqual([PRODUCT_URL]);
});
