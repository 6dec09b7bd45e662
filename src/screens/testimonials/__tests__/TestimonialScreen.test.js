import {screen, within} from '@testing-library/react-native';
import {
  buildProduct,
  buildTestimonial,
} from '../../../../test/support/builders';
import {listImageUrls, readStoredItems} from '../../../../test/support/lists';
import {setUpTestApp} from '../../../../test/support/testApp';
import {waitUntil} from '../../../../test/support/time';
import {
  findRole,
  findText,
  openTab,
  pressButton,
  pressRole,
} from '../../../../test/support/user';

const app = setUpTestApp();

const openTestimonial = async fields => {
  app.backend.content.testimonials = [buildTestimonial(fields)];
  await app.launch();
  await openTab('Testimonials');
  await pressButton(/^“/);
  await findRole('heading', 'Experience');
};

describe('a translated testimonial', () => {
  beforeEach(() =>
    openTestimonial({
      text: 'Wonderful',
      originalText: 'Wunderbar',
      originalLang: 'de',
    }),
  );

  it('names its source language', () => {
    expect(screen.getByText('Translated from German')).toBeOnTheScreen();
  });

  it('shows the source text on "Original"', async () => {
    await pressRole('radio', 'Original');

    expect(screen.getByText('„Wunderbar“')).toBeOnTheScreen();
  });
});

it('has no toggle when the text is the original', async () => {
  await openTestimonial({lang: 'en', originalLang: 'en'});

  expect(screen.queryByText('Original')).not.toBeOnTheScreen();
});

it('adds no quotation marks to a text that has its own', async () => {
  await openTestimonial({text: '“Lovely”'});

  expect(screen.getByText('“Lovely”')).toBeOnTheScreen();
});

it('does not scroll to its selectable text when that takes the focus', async () => {
  await openTestimonial({text: 'Lovely'});

  const scrollView = screen
    .UNSAFE_getAllByProps({scrollsChildToFocus: false})
    .at(-1);

  expect(within(scrollView).getByText('“Lovely”')).toHaveProp('selectable');
});

it('opens a gallery photo in the viewer', async () => {
  await openTestimonial({
    photoUrls: ['/media/a.jpg', '/media/b.jpg', '/media/c.jpg'],
  });

  await pressButton('Enlarge photo 2 of 3');

  expect(await findText('2 of 3')).toBeOnTheScreen();
});

it('lists its products', async () => {
  const product = buildProduct({name: 'Evening Tea'});
  app.backend.content.products = [product];

  await openTestimonial({productIds: [product.id]});

  expect(await findRole('button', 'Evening Tea')).toHaveTextContent(
    /View in Shop/,
  );
});

it('shows the disclaimer', async () => {
  await openTestimonial();

  expect(screen.getByText(/They do not guarantee results/)).toBeOnTheScreen();
});

it('shows the disclaimer above the shop links', async () => {
  const product = buildProduct();
  app.backend.content.products = [product];

  await openTestimonial({productIds: [product.id]});

  await findText('View in Shop');
  const [firstText] = screen.getAllByText(/guarantee results|View in Shop/);
  expect(firstText).toHaveTextContent(/guarantee results/);
});

it('names an archived product without a shop link', async () => {
  const product = buildProduct({name: 'Winter Tea', isArchived: true});
  app.backend.content.products = [product];

  await openTestimonial({productIds: [product.id]});

  await findText('Winter Tea');
  expect(screen.queryByText('View in Shop')).not.toBeOnTheScreen();
});

it('loads its photos at display size', async () => {
  await openTestimonial({
    photoUrls: ['/media/a.jpg'],
    photoDisplayUrls: ['/media/a-display.jpg'],
  });

  expect(listImageUrls()).toEqual([`${app.backend.url}/media/a-display.jpg`]);
});

it('removes its text when a refresh finds it erased', async () => {
  await openTestimonial({text: 'Lovely'});
  app.backend.content.testimonials = [];

  await app.returnToForeground();

  await findText('No longer available');
  expect(screen.queryByText('“Lovely”')).not.toBeOnTheScreen();
});

it('keeps its text when the language changes', async () => {
  await openTestimonial({text: 'Lovely'});
  app.adapters.phoneLocale.changeSettings({languageTags: ['de-DE']});
  app.backend.content.testimonials = [buildTestimonial({lang: 'de'})];

  await app.returnToForeground();

  await waitUntil(() => readStoredItems(app, 'testimonials.de'));
  expect(screen.getByText('“Lovely”')).toBeOnTheScreen();
});
