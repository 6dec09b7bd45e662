import {screen} from '@testing-library/react-native';
import {
  addProducts,
  checkProducts,
  getExportButton,
  getQrLink,
  openStudio,
  openStudioAsMember,
} from '../../../../test/support/studio';
import {setUpTestApp} from '../../../../test/support/testApp';
import {
  findRole,
  findText,
  openTab,
  pressButton,
  pressRole,
  typeSearch,
  waitForTextRemoval,
} from '../../../../test/support/user';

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

    await pressButton('Remove Tea');

    expect(getQrLink()).toBe('https://shop.example/p/balm');
  });

  it('drops a product that the shop has withdrawn', async () => {
    await addProducts('Tea', 'Balm');
    app.backend.content.products.pop();

    await app.returnToForeground();

    await findText('1 of 3');
    expect(getQrLink()).toBe('https://shop.example/p/balm');
  });

  it('offers the cached products offline', async () => {
    await app.setAirplaneMode(true);
    await app.restart();
    await openTab('Studio');

    await addProducts('Honey');

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });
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
