import {screen} from '@testing-library/react-native';
import {
  buildProduct,
  buildTestimonial,
} from '../../../../test/support/builders';
import {listImageUrls} from '../../../../test/support/lists';
import {setUpTestApp} from '../../../../test/support/testApp';
import {waitUntil} from '../../../../test/support/time';
import {
  findRole,
  findText,
  openTab,
  pressButton,
  typeSearch,
  waitForTextRemoval,
} from '../../../../test/support/user';
import {loadLocale} from '../../../i18n/loadLocale';

const app = setUpTestApp();

const launchOnTestimonials = async (content, lang = 'en') => {
  Object.assign(app.backend.content, content);
  app.adapters.phoneLocale.changeSettings({languageTags: [lang]});
  await app.launch();
  await openTab(loadLocale(lang).tabs.testimonials);
};

describe('a search that names a product', () => {
  const balm = buildProduct({name: 'Hand Balm'});

  beforeEach(async () => {
    await launchOnTestimonials({
      products: [
        balm,
        buildProduct({name: 'Day Cream'}),
        buildProduct({name: 'Night Cream'}),
      ],
      testimonials: [
        buildTestimonial({text: 'So soft', productIds: [balm.id]}),
        buildTestimonial({text: 'A balmy evening'}),
      ],
    });
    await findRole('checkbox', 'Hand Balm');
    await findText('“So soft”');
  });

  it.each(['hand', 'Hand Balm', 'hand balm in winter'])(
    'offers its filter instead of an empty result for %p',
    async query => {
      await typeSearch(query);

      expect(await findText('Looking for Hand Balm?')).toBeOnTheScreen();
    },
  );

  it('offers each of several products', async () => {
    await typeSearch('cream');

    await findText('Nothing for “cream”');
    expect(screen.getAllByText('Filter by this product').length).toBe(2);
  });

  it('replaces the text matches with its testimonials on "Filter by this product"', async () => {
    await typeSearch('balm');
    await waitForTextRemoval('“So soft”');

    await pressButton('Filter by this product');

    await waitUntil(() =>
      expect(screen.getByText(/^“/)).toHaveTextContent('“So soft”'),
    );
  });
});

it.each([
  'Kids <12> & Co',
  'Kids <b>&amp;</b>',
  'Kids {{x}} {{name}}',
  'Kids $t(common.back) $&',
])('shows the name %s as text in a suggestion', async name => {
  await launchOnTestimonials({products: [buildProduct({name})]});

  await typeSearch('kids');

  expect(await findRole('heading', /Looking for/)).toHaveTextContent(
    `Looking for ${name}?`,
  );
});

describe('with 3,000 products', () => {
  beforeEach(async () => {
    await launchOnTestimonials({
      products: Array.from({length: 3000}, (_, index) =>
        buildProduct({name: `Tea ${index + 1}`}),
      ),
    });
    await findRole('checkbox', 'Tea 1');
  });

  it('loads only the thumbnails near the screen', () => {
    expect(listImageUrls().length).toBeLessThan(20);
  });

  it('brings the chip of a suggested product into view', async () => {
    await typeSearch('tea 2999');

    await pressButton('Filter by this product');

    expect(await findRole('checkbox', 'Tea 2999')).toBeChecked();
  });
});

describe('an archived product', () => {
  beforeEach(() => {
    const product = buildProduct({name: 'Winter Tea', isArchived: true});
    return launchOnTestimonials({
      products: [product, buildProduct({name: 'Honey'})],
      testimonials: [
        buildTestimonial({text: 'Warming', productIds: [product.id]}),
      ],
    });
  });

  it('stays named on its testimonial', async () => {
    expect(await findRole('button', 'Winter Tea')).toHaveTextContent(/Warming/);
  });

  it('has no chip', async () => {
    await findRole('checkbox', 'Honey');

    expect(
      screen.queryByRole('checkbox', {name: 'Winter Tea'}),
    ).not.toBeOnTheScreen();
  });
});

it.each([
  ['de', ['Äpfel', 'Birne', 'Zimt']],
  ['sv', ['Birne', 'Zimt', 'Äpfel']],
])('sorts the products by the alphabet of %s', async (lang, expectedNames) => {
  const products = ['Zimt', 'Äpfel', 'Birne'].map(name => buildProduct({name}));

  await launchOnTestimonials({products}, lang);

  await findRole('checkbox', expectedNames.at(-1));
  expect(
    screen.getAllByText(/Äpfel|Birne|Zimt/).map(text => text.props.children),
  ).toEqual(expectedNames);
});
