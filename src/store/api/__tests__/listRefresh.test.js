import {screen} from '@testing-library/react-native';
import {buildTestimonial} from '../../../../test/support/builders';
import {
  buildDatedItems,
  readStoredItems,
  scrollListToRow,
} from '../../../../test/support/lists';
import {setUpTestApp} from '../../../../test/support/testApp';
import {waitUntil} from '../../../../test/support/time';
import {
  findText,
  openTab,
  pullToRefresh,
  typeSearch,
  waitForTextRemoval,
} from '../../../../test/support/user';

const app = setUpTestApp();

const buildStories = storyCount =>
  buildDatedItems(storyCount, number =>
    buildTestimonial({text: `Story ${number}`}),
  );

const storeList = (listName, data) =>
  app.adapters.fileStorage.files.set(
    `lists/${listName}.json`,
    JSON.stringify({version: 1, data}),
  );

const listStoredTexts = () =>
  readStoredItems(app, 'testimonials.en').map(({text}) => text);

const waitForStoredText = text =>
  waitUntil(() => expect(listStoredTexts()).toContain(text));

const publishStory = text =>
  app.backend.content.testimonials.unshift(buildTestimonial({text}));

const eraseStory = text => {
  const {content} = app.backend;
  content.testimonials = content.testimonials.filter(
    item => item.text !== text,
  );
};

const launchOnTestimonials = async () => {
  await app.launch();
  await openTab('Testimonials');
  await findText('“Story 1”');
};

describe('a refresh of 130 cached rows', () => {
  beforeEach(() => {
    app.backend.content.testimonials = buildStories(130);
    storeList('testimonials.en', app.backend.content.testimonials);
  });

  it('keeps the scroll position when the server is slow', async () => {
    app.backend.delayMs = 3000;
    publishStory('New story');
    await launchOnTestimonials();
    await scrollListToRow(130);
    await findText('“Story 130”');

    await waitForStoredText('New story');

    expect(screen.getByText('“Story 130”')).toBeOnTheScreen();
  });

  it('keeps the older pages when their request fails', async () => {
    app.backend.interceptor = (request, response, next) =>
      request.query.cursor ? request.socket.destroy() : next();
    publishStory('New story');

    await launchOnTestimonials();

    await waitForStoredText('New story');
    await findText('Offline');
    expect(listStoredTexts()).toHaveLength(131);
  });

  it.each(['Story 2', 'Story 21', 'Story 100', 'Story 130'])(
    'removes only the erased %s from the cache file',
    async erasedText => {
      const expectedTexts = listStoredTexts().filter(
        text => text !== erasedText,
      );
      eraseStory(erasedText);

      await launchOnTestimonials();

      await waitUntil(() => expect(listStoredTexts()).toEqual(expectedTexts));
    },
  );

  it('stores a correction on an older page', async () => {
    app.backend.content.testimonials[120].text = 'Corrected story';

    await launchOnTestimonials();

    await waitUntil(() =>
      expect(listStoredTexts()[120]).toBe('Corrected story'),
    );
  });

  it('takes four requests', async () => {
    app.backend.content.testimonials[129].text = 'Corrected story';

    await launchOnTestimonials();

    await waitForStoredText('Corrected story');
    expect(
      app.backend.requests.filter(request => request.includes('/testimonials')),
    ).toHaveLength(4);
  });
});

it('removes an erased item from the cache file while a search is shown', async () => {
  app.backend.content.testimonials = buildStories(3);
  await launchOnTestimonials();
  await typeSearch('story 2');
  await waitForTextRemoval('“Story 1”');
  eraseStory('Story 3');

  await pullToRefresh();

  await waitUntil(() =>
    expect(listStoredTexts()).toEqual(['Story 1', 'Story 2']),
  );
});

it("removes the cache of the list's other languages, which no refresh reaches", async () => {
  storeList('testimonials.de', [buildTestimonial({lang: 'de'})]);
  app.backend.content.testimonials = buildStories(1);

  await launchOnTestimonials();

  await waitUntil(() =>
    expect(
      app.adapters.fileStorage.files.has('lists/testimonials.de.json'),
    ).toBe(false),
  );
});

it('stores the newest 200 rows after a long absence', async () => {
  app.backend.content.testimonials = buildStories(1000);
  storeList('testimonials.en', app.backend.content.testimonials.slice(-20));

  await launchOnTestimonials();

  await waitUntil(() => expect(listStoredTexts().at(-1)).toBe('Story 200'));
});
