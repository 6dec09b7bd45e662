import {act} from '@testing-library/react-native';
import {buildNewsletter} from '../../../../test/support/builders';
import {setUpTestApp} from '../../../../test/support/testApp';
import {advanceTime} from '../../../../test/support/time';
import {findText, typeSearch} from '../../../../test/support/user';
import ArticleMeta from '../../../components/article/ArticleMeta';
import {toggleSaved} from '../../../store/articles/savedSlice';

// Each row renders one ArticleMeta, so its calls count the rows' renders.
jest.mock('../../../components/article/ArticleMeta', () =>
  jest.fn(
    jest.requireActual('../../../components/article/ArticleMeta').default,
  ),
);

const app = setUpTestApp();

const listRenderedTitles = () =>
  ArticleMeta.mock.calls.map(([{newsletter}]) => newsletter.title);

describe('with 2,000 articles loaded', () => {
  const items = Array.from({length: 2000}, (_, index) =>
    buildNewsletter({title: `Article ${index}`}),
  );

  beforeEach(async () => {
    app.backend.interceptor = (request, response) =>
      response.json({items, nextCursor: null});
    await app.launch();
    await findText('Article 3');
    await advanceTime(1000);
    ArticleMeta.mockClear();
  });

  it('renders one row when an article is saved', async () => {
    await act(async () => app.store.dispatch(toggleSaved(items[3])));

    expect(listRenderedTitles()).toEqual(['Article 3']);
  });

  it('renders no row while a search is typed', async () => {
    await typeSearch('l');
    await typeSearch('lin');

    expect(listRenderedTitles()).toEqual([]);
  });
});
