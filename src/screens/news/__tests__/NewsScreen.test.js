import {screen} from '@testing-library/react-native';
import {buildNewsletter} from '../../../../test/support/builders';
import {listImageUrls, scrollListToRow} from '../../../../test/support/lists';
import {setUpTestApp} from '../../../../test/support/testApp';
import {findText, pressButton} from '../../../../test/support/user';

const app = setUpTestApp();

const launchWithNewsletters = async (...fieldSets) => {
  app.backend.content.newsletters = fieldSets.map(buildNewsletter);
  await app.launch();
  await findText(app.backend.content.newsletters[0].title);
};

it('shows the topic, date, title and excerpt of a newsletter', async () => {
  await launchWithNewsletters({
    topic: 'Growers',
    publishedAt: '2027-06-01T07:00:00Z',
    title: 'Harvest',
    excerpt: 'The valley blossoms.',
  });

  expect(screen.getByRole('button', {name: 'Harvest'})).toHaveTextContent(
    'Growers1 JuneHarvestThe valley blossoms.',
  );
});

it('adds the year to a date from an earlier year', async () => {
  await launchWithNewsletters({publishedAt: '2026-12-25T07:00:00Z'});

  expect(screen.getByText('25 December 2026')).toBeOnTheScreen();
});

it('loads the cover for the lead card', async () => {
  await launchWithNewsletters({
    coverUrl: '/media/a.jpg',
    thumbnailUrl: '/media/a-small.jpg',
  });

  expect(listImageUrls()).toEqual([`${app.backend.url}/media/a.jpg`]);
});

it('loads only the thumbnail for a row', async () => {
  await launchWithNewsletters(
    {title: 'Lead', coverUrl: '/media/a.jpg'},
    {
      title: 'Row',
      coverUrl: '/media/b.jpg',
      thumbnailUrl: '/media/b-small.jpg',
    },
  );

  const [, ...rowImageUrls] = listImageUrls();

  expect(rowImageUrls).toEqual([`${app.backend.url}/media/b-small.jpg`]);
});

it('loads the next page at the end of the list', async () => {
  await launchWithNewsletters(
    ...Array.from({length: 21}, (_, index) => ({
      title: `Article ${index + 1}`,
    })),
  );

  await scrollListToRow(18);

  expect(await findText('Article 21')).toBeOnTheScreen();
});

describe('unread dot', () => {
  it('marks an unopened article from the last 14 days', async () => {
    jest.setSystemTime(new Date('2027-06-14T23:00:00Z'));

    await launchWithNewsletters({publishedAt: '2027-06-01T00:00:00Z'});

    expect(screen.getByLabelText('Unread')).toBeOnTheScreen();
  });

  it('does not mark an older article', async () => {
    jest.setSystemTime(new Date('2027-06-15T01:00:00Z'));

    await launchWithNewsletters({publishedAt: '2027-06-01T00:00:00Z'});

    expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen();
  });

  it('disappears once the article is read', async () => {
    await launchWithNewsletters({title: 'Harvest', bodyMarkdown: 'Body text'});

    await pressButton('Harvest');
    await findText('Body text');
    await pressButton('Back');

    await findText('Harvest');
    expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen();
  });
});
