import {screen} from '@testing-library/react-native';
import {
  buildAdviceEntry,
  buildNewsletter,
  buildProduct,
  buildTestimonial,
} from '../../../../test/support/builders';
import {
  buildDatedItems,
  readStoredItems,
  scrollListToRow,
} from '../../../../test/support/lists';
import {setUpTestApp} from '../../../../test/support/testApp';
import {waitUntil} from '../../../../test/support/time';
import {
  findRole,
  findText,
  openTab,
  pressButton,
  pressRole,
  pullToRefresh,
  typeSearch,
  waitForTextRemoval,
} from '../../../../test/support/user';
import {createI18n} from '../../../i18n/createI18n';

const app = setUpTestApp();

const i18n = createI18n();
i18n.changeLanguage('fi');
const HEADING = i18n.t('lists.englishTitle');

// FlashList recycles its cells, so their order in the tree is not the visible one.
const findRowIndex = element =>
  element.props.index ?? findRowIndex(element.parent);

/** The heading and the texts of the items, without quotation marks. */
const listTexts = () =>
  screen
    .queryAllByText(
      new RegExp(`Lehmus|Linden|Laventeli|Lavender|Rose|${HEADING}`),
    )
    .sort((a, b) => findRowIndex(a) - findRowIndex(b))
    .map(text => text.props.children.replace(/[“”]/g, ''));

beforeEach(() => {
  app.adapters.phoneLocale.changeSettings({languageTags: ['fi-FI']});
});

describe.each([
  {
    resource: 'newsletters',
    openList: () => findRole('searchbox'),
    buildItem: (title, fields) => buildNewsletter({title, ...fields}),
  },
  {
    resource: 'testimonials',
    openList: () => openTab(i18n.t('tabs.testimonials')),
    buildItem: (text, fields) => buildTestimonial({text, ...fields}),
  },
  {
    resource: 'advice',
    openList: async () => {
      await pressButton(i18n.t('more.title'));
      await pressButton(i18n.t('advice.title'));
    },
    buildItem: (question, fields) => buildAdviceEntry({question, ...fields}),
  },
])('the Finnish $resource list', ({resource, openList, buildItem}) => {
  beforeEach(async () => {
    app.backend.content[resource] = [
      buildItem('Lavender', {itemId: 'lavender'}),
      buildItem('Linden', {itemId: 'linden'}),
      buildItem('Lehmus', {itemId: 'linden', lang: 'fi'}),
      buildItem('Rose'),
    ];
    await app.launch();
    await openList();
    await findText(/Rose/);
  });

  it('continues with the items that exist only in English', () => {
    expect(listTexts()).toEqual(['Lehmus', HEADING, 'Lavender', 'Rose']);
  });

  it('shows both sections offline after a restart', async () => {
    await app.restartOffline();

    await openList();

    await findText(/Rose/);
    expect(listTexts()).toEqual(['Lehmus', HEADING, 'Lavender', 'Rose']);
  });

  it('searches the English section too', async () => {
    app.backend.content[resource].push(buildItem('Rosehip'));

    await typeSearch('rose');

    await findText(/Rosehip/);
    expect(listTexts()).toEqual([HEADING, 'Rose', 'Rosehip']);
  });

  it('replaces an English item with its new translation', async () => {
    app.backend.content[resource].unshift(
      buildItem('Laventeli', {itemId: 'lavender', lang: 'fi'}),
    );

    await pullToRefresh();

    await waitForTextRemoval(/Lavender/);
    expect(listTexts()).toEqual(['Laventeli', 'Lehmus', HEADING, 'Rose']);
  });
});

it('applies a product filter to the English section', async () => {
  const product = buildProduct({name: 'Tea'});
  app.backend.content.products = [product];
  app.backend.content.testimonials = [buildTestimonial({text: 'Rose'})];
  await app.launch();
  await openTab(i18n.t('tabs.testimonials'));
  await findText(/Rose/);
  app.backend.content.testimonials.push(
    buildTestimonial({text: 'Linden', productIds: [product.id]}),
  );

  await pressRole('checkbox', 'Tea');

  await findText(/Linden/);
  expect(listTexts()).toEqual([HEADING, 'Linden']);
});

it('pages through Finnish and then through English', async () => {
  app.backend.content.newsletters = ['fi', 'en'].flatMap(lang =>
    buildDatedItems(25, number =>
      buildNewsletter({lang, title: `${lang} ${number}`}),
    ),
  );
  await app.launch();
  await findText('fi 1');

  await scrollListToRow(18);
  await findText('en 1');
  await scrollListToRow(45);

  await waitUntil(() =>
    expect(
      readStoredItems(app, 'newsletters.fi').map(({title}) => title),
    ).toEqual(app.backend.content.newsletters.map(({title}) => title)),
  );
});

it('shows no empty state while the English section loads', async () => {
  app.backend.interceptor = (request, response, next) =>
    request.query.missingLang || next();

  await app.launch();

  await waitUntil(() =>
    expect(app.backend.requests).toContain(
      'GET /newsletters?lang=en&missingLang=fi',
    ),
  );
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});
