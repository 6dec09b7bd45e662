import {screen} from '@testing-library/react-native';
import {
  addProducts,
  checkProducts,
  getExportButton,
  getQrLink,
  openStudio,
  openStudioAsMember,
  queryCardText,
  restartInStudio,
} from '../../../../../test/support/studio';
import {setUpTestApp} from '../../../../../test/support/testApp';
import {waitUntil} from '../../../../../test/support/time';
import {
  findRole,
  findText,
  pressButton,
  pressRole,
  typeSearch,
  waitForTextRemoval,
} from '../../../../../test/support/user';

const app = setUpTestApp();

const PRODUCTS = [
  {name: 'Balm', shopPath: '/p/balm'},
  {name: 'Crème', shopPath: '/p/creme'},
  {name: 'Honey', shopPath: '/p/honey'},
  {name: 'Tea', shopPath: '/p/tea'},
];

describe('on a product card', () => {
  beforeEach(async () => {
    await openStudioAsMember(app, {products: PRODUCTS});
    await pressRole('radio', 'Product card');
  });

  it('requires one product', () => {
    expect(
      screen.getByRole('alert', {name: 'Pick at least one product.'}),
    ).toBeOnTheScreen();
    expect(getExportButton()).toBeDisabled();
  });

  it('numbers the products in the order of selection', async () => {
    await checkProducts('Tea', 'Balm');

    expect(screen.getByRole('checkbox', {name: 'Tea, number 1'})).toBeChecked();
    expect(
      screen.getByRole('checkbox', {name: 'Balm, number 2'}),
    ).toBeChecked();
  });

  it('allows no fourth product', async () => {
    await checkProducts('Tea', 'Balm', 'Honey');

    expect(screen.getByRole('checkbox', {name: 'Crème'})).toBeDisabled();
  });

  it('searches without regard to case and accents', async () => {
    await checkProducts();

    await typeSearch('CREME');

    await waitForTextRemoval('Tea');
    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Crème');
  });

  it('keeps the selection through a search without results', async () => {
    await checkProducts('Tea');

    await typeSearch('coffee');

    await findText('Nothing for “coffee”');
    expect(
      screen.getByRole('button', {name: 'Add 1 product'}),
    ).toBeOnTheScreen();
  });

  it('discards the selection when the picker is closed', async () => {
    await checkProducts('Tea');

    await pressButton('Close');

    expect(screen.getByText('0 of 3')).toBeOnTheScreen();
  });

  it('opens the second product when the first is removed', async () => {
    await addProducts('Tea', 'Balm');

    await addProducts(/^Tea/);

    expect(getQrLink()).toBe('https://shop.example/p/balm');
  });

  it('says where the QR code leads once the first product is deleted', async () => {
    await addProducts('Tea', 'Balm');
    app.backend.content.products.pop();

    await app.returnToForeground();

    await findText(
      'Your first product is no longer available. The QR code now opens Balm.',
    );
    expect(getQrLink()).toBe('https://shop.example/p/balm');
  });

  it('says that an archived product was left off the card', async () => {
    await addProducts('Tea', 'Balm');
    app.backend.content.products[0].isArchived = true;

    await app.returnToForeground();

    await findText(/^A product you picked is no longer available/);
    expect(queryCardText('Balm')).toBeNull();
  });

  it('lists the products on the card first', async () => {
    await addProducts('Tea');

    await checkProducts();

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(
      'Tea, number 1',
    );
  });

  it('offers the cached products offline', async () => {
    await app.setAirplaneMode(true);
    await restartInStudio(app);

    await addProducts('Honey');

    expect(screen.getByRole('button', {name: 'Honey'})).toBeOnTheScreen();
  });
});

it('does not offer an archived product', async () => {
  await openStudio(app, {
    products: [{name: 'Balm', isArchived: true}, {name: 'Tea'}],
  });

  await checkProducts();

  expect(await findRole('checkbox')).toHaveAccessibleName('Tea');
});

it('keeps the 201st product on the card offline', async () => {
  await openStudio(app, {
    products: [...Array(200).fill({name: 'Tea'}), {name: 'Zinc'}],
  });
  await checkProducts();
  await typeSearch('Zinc');
  await pressRole('checkbox', 'Zinc');
  await pressButton('Add 1 product');

  await app.setAirplaneMode(true);
  await restartInStudio(app);

  await waitUntil(() => expect(queryCardText('Zinc')).not.toBeNull());
});

it('does not call a product unavailable when the list did not load', async () => {
  await openStudio(app, {products: PRODUCTS});
  await addProducts('Tea');
  app.adapters.fileStorage.files.clear();

  await app.setAirplaneMode(true);
  await restartInStudio(app);

  expect(await findText(/^Your products didn’t load/)).toBeOnTheScreen();
});

it('says when there are no products', async () => {
  await openStudio(app);

  await checkProducts();

  expect(await findText('No products yet')).toBeOnTheScreen();
});

it.each([
  ['Connect to see the products', {isOffline: true}],
  ['Something went wrong', {failureStatus: 500}],
])('loads the products after "%s" and Retry', async (title, fault) => {
  Object.assign(app.backend, fault);
  await openStudio(app, {products: PRODUCTS});
  await checkProducts();
  await findText(title);
  Object.assign(app.backend, {isOffline: false, failureStatus: null});

  await pressButton('Retry');

  expect(await findRole('checkbox', 'Tea')).toBeOnTheScreen();
});
