import {act, screen} from '@testing-library/react-native';
import {buildNewsletter} from '../../../../test/support/builders';
import {buildDatedItems} from '../../../../test/support/lists';
import {setUpTestApp} from '../../../../test/support/testApp';
import {
  findText,
  pressRole,
  typeSearch,
  waitForTextRemoval,
} from '../../../../test/support/user';
import {articleSaved} from '../../../store/articles/savedSlice';

const app = setUpTestApp();

/** Shows Saved with `newsletters`, whose downloads have expired. */
const launchOnSaved = async newsletters => {
  await app.launch();
  await act(async () =>
    newsletters.forEach(summary =>
      app.store.dispatch(
        articleSaved({
          newsletterId: summary.id,
          savedAt: summary.publishedAt,
          summary,
        }),
      ),
    ),
  );
  await pressRole('checkbox', 'Saved');
  await findText(newsletters[0].title);
};

it("finds an article beyond the first page of the server's results", async () => {
  const unrelated = buildNewsletter({title: 'Tea'});
  const matches = buildDatedItems(30, number =>
    buildNewsletter({title: `Article ${number}`, bodyMarkdown: 'Ladders'}),
  );
  app.backend.content.newsletters = [unrelated, ...matches];
  await launchOnSaved([unrelated, matches[29]]);

  await typeSearch('ladders');

  await waitForTextRemoval('Tea');
  expect(await findText('Article 30')).toBeOnTheScreen();
});

it('finds an article in another language', async () => {
  app.backend.content.newsletters = [
    buildNewsletter({title: 'Tea'}),
    buildNewsletter({lang: 'de', title: 'Ernte', bodyMarkdown: 'Leitern'}),
  ];
  await launchOnSaved(app.backend.content.newsletters);

  await typeSearch('leitern');

  await waitForTextRemoval('Tea');
  expect(await findText('Ernte')).toBeOnTheScreen();
});

it('says that the matches cover only the phone after a server error', async () => {
  app.backend.content.newsletters = [buildNewsletter({title: 'Tea'})];
  await launchOnSaved(app.backend.content.newsletters);
  app.backend.failureStatus = 500;

  await typeSearch('tea');

  expect(await findText(/Only what is on this phone/)).toBeOnTheScreen();
});

it('searches more articles than one request takes', async () => {
  const newsletters = buildDatedItems(60, number =>
    buildNewsletter({title: `Article ${number}`}),
  );
  newsletters[59].bodyMarkdown = 'Ladders';
  app.backend.content.newsletters = newsletters;
  await launchOnSaved(newsletters);

  await typeSearch('ladders');

  expect(await findText('Article 60')).toBeOnTheScreen();
});

describe('without a match', () => {
  beforeEach(() => {
    app.backend.content.newsletters = [buildNewsletter({title: 'Tea'})];
    return launchOnSaved(app.backend.content.newsletters);
  });

  it('mentions the Saved filter', async () => {
    await typeSearch('ladders');

    await findText('Nothing for “ladders”');
    expect(screen.getByText('A filter is on: Saved.')).toBeOnTheScreen();
  });

  it('shows a server error instead of an empty result', async () => {
    app.backend.failureStatus = 500;

    await typeSearch('ladders');

    expect(await findText('Something went wrong')).toBeOnTheScreen();
  });
});
