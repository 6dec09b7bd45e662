import {screen} from '@testing-library/react-native';
import {
  buildProduct,
  buildTestimonial,
} from '../../../../test/support/builders';
import {setUpTestApp} from '../../../../test/support/testApp';
import {waitUntil} from '../../../../test/support/time';
import {
  findRole,
  findText,
  openTab,
  pressButton,
  pressRole,
  typeSearch,
} from '../../../../test/support/user';

const app = setUpTestApp();

const [tea, balm, honey, mist] = ['Tea', 'Balm', 'Honey', 'Mist'].map(name =>
  buildProduct({name}),
);

const listQuotes = () =>
  screen.getAllByText(/^“/).map(quote => quote.props.children);

beforeEach(async () => {
  app.backend.content.products = [tea, balm, honey, mist];
  app.backend.content.testimonials = [
    buildTestimonial({text: 'Morning cup', productIds: [tea.id]}),
    buildTestimonial({text: 'Evening cup', productIds: [tea.id]}),
    buildTestimonial({text: 'Soft hands', productIds: [balm.id]}),
    buildTestimonial({text: 'Morning toast', productIds: [honey.id]}),
  ];
  await app.launch();
  await openTab('Testimonials');
  await findText('“Morning cup”');
  await findRole('checkbox', 'Tea');
});

it('shows the disclaimer', () => {
  expect(screen.getByText(/They do not guarantee results/)).toBeOnTheScreen();
});

it('shows the disclaimer with an empty result', async () => {
  await typeSearch('rosehip');

  await findText('Nothing for “rosehip”');
  expect(screen.getByText(/They do not guarantee results/)).toBeOnTheScreen();
});

it('shows the disclaimer with an error', async () => {
  app.backend.failureStatus = 500;

  await typeSearch('rosehip');

  await findText('Something went wrong');
  expect(screen.getByText(/They do not guarantee results/)).toBeOnTheScreen();
});

it('says that an offline product filter covers only the phone', async () => {
  await app.setAirplaneMode(true);

  await pressRole('checkbox', 'Mist');

  await findText('No matching experiences');
  expect(
    screen.getByText('Only what is on this phone was searched.'),
  ).toBeOnTheScreen();
});

describe('a search that finds nothing under a product filter', () => {
  beforeEach(async () => {
    await pressRole('checkbox', 'Balm');
    await typeSearch('toast');
    await findText('Nothing for “toast”');
  });

  it('mentions the filter', () => {
    expect(screen.getByText('A filter is on: Balm.')).toBeOnTheScreen();
  });

  it('searches all testimonials on "Remove filter"', async () => {
    await pressButton('Remove filter');

    await waitUntil(() => expect(listQuotes()).toEqual(['“Morning toast”']));
  });
});

it('tags a testimonial with its products', () => {
  expect(screen.getByRole('button', {name: '“Soft hands”'})).toHaveTextContent(
    /Balm/,
  );
});

it('sends the search and the products to the server together', async () => {
  await pressRole('checkbox', 'Tea');
  await typeSearch('morning');

  await waitUntil(() =>
    expect(app.backend.requests).toContain(
      `GET /testimonials?lang=en&q=morning&productIds=${tea.id}`,
    ),
  );
});

describe.each([
  ['online', false],
  ['offline', true],
])('%s', (connectivity, isOffline) => {
  beforeEach(() => app.setAirplaneMode(isOffline));

  it('combines selected products with OR', async () => {
    await pressRole('checkbox', 'Balm');
    await pressRole('checkbox', 'Honey');

    await waitUntil(() =>
      expect(listQuotes()).toEqual(['“Soft hands”', '“Morning toast”']),
    );
  });

  it('applies the search and the product filter together', async () => {
    await pressRole('checkbox', 'Tea');
    await typeSearch('morning');

    await waitUntil(() => expect(listQuotes()).toEqual(['“Morning cup”']));
  });

  it('says when a search finds nothing', async () => {
    await typeSearch('rosehip');

    expect(await findText('Nothing for “rosehip”')).toBeOnTheScreen();
  });

  it('offers all testimonials when a product has none', async () => {
    await pressRole('checkbox', 'Mist');

    await pressButton('Show all experiences');

    await waitUntil(() => expect(listQuotes()).toHaveLength(4));
  });
});
