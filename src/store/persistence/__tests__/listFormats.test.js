// Phones hold files in these formats, so later releases must open them. Never edit a fixture.
import {buildEvent} from '../../../../test/support/builders';
import {listImageUrls} from '../../../../test/support/lists';
import {storeJsonFiles} from '../../../../test/support/storage';
import {setUpTestApp} from '../../../../test/support/testApp';
import {waitUntil} from '../../../../test/support/time';
import {
  findText,
  focusSearch,
  openMoreEntry,
  openTab,
} from '../../../../test/support/user';
import {readListFile} from '../../api/listFiles';
import version1Files from './listFormatVersion1.json';
import version2Files from './listFormatVersion2.json';

const app = setUpTestApp();

const launchOfflineWithFiles = async files => {
  storeJsonFiles(app, files);
  await app.setAirplaneMode(true);
  await app.launch();
  await findText('Cached article');
};

describe.each([
  [1, version1Files],
  [2, version2Files],
])('format version %d', (version, files) => {
  it.each([
    ['Cached event', () => openTab('Calendar')],
    ['“Cached testimonial”', () => openTab('Testimonials')],
    ['Cached product', () => openTab('Testimonials')],
    ['Cached question', () => openMoreEntry('Advice')],
  ])('opens %s', async (expectedText, openList) => {
    await launchOfflineWithFiles(files);

    await openList();

    expect(await findText(expectedText)).toBeOnTheScreen();
  });
});

it('shows the full-size photo of a version 1 testimonial', async () => {
  await launchOfflineWithFiles(version1Files);

  await openTab('Testimonials');

  await findText('“Cached testimonial”');
  expect(listImageUrls()).toContain(`${app.backend.url}/media/b.jpg`);
});

it('removes the version 1 events file once a language has its own', async () => {
  app.backend.content.events = [buildEvent({title: 'Garden picnic'})];
  await launchOfflineWithFiles(version1Files);
  await app.setAirplaneMode(false);

  await openTab('Calendar');

  await waitUntil(() =>
    expect(app.adapters.fileStorage.files.has('lists/events.json')).toBe(false),
  );
});

it('opens version 2 topics', async () => {
  await launchOfflineWithFiles(version2Files);

  await focusSearch();

  expect(await findText('Cached topic')).toBeOnTheScreen();
});

it('opens version 2 claim terms', async () => {
  await launchOfflineWithFiles(version2Files);

  const terms = await readListFile(app.adapters.fileStorage, {
    resource: 'claim-terms',
    lang: 'en',
  });

  expect(terms).toEqual(['cure*']);
});
