import {screen} from '@testing-library/react-native';
import {
  launchAndDownload,
  listDownloadFiles,
} from '../../../../test/support/articles';
import {buildNewsletter} from '../../../../test/support/builders';
import {buildDatedItems, scrollListToRow} from '../../../../test/support/lists';
import {setUpTestApp} from '../../../../test/support/testApp';
import {advanceTime, waitUntil} from '../../../../test/support/time';
import {
  findText,
  pressButton,
  pullToRefresh,
} from '../../../../test/support/user';

const app = setUpTestApp();

it('counts the downloads in the offline banner', async () => {
  await launchAndDownload(app);
  await pressButton('Back');

  await app.setAirplaneMode(true);

  expect(await findText('Offline · 1 article ready to read')).toBeOnTheScreen();
});

it('lists a download beyond the loaded pages after going offline', async () => {
  await launchAndDownload(app, {
    title: 'Old article',
    publishedAt: '2026-01-01T00:00:00Z',
  });
  await app.quit();
  app.adapters.fileStorage.files.delete('lists/newsletters.en.json');
  app.backend.content.newsletters.unshift(
    ...buildDatedItems(60, number =>
      buildNewsletter({title: `Article ${number}`}),
    ),
  );
  await app.launch();
  await findText('Article 1');

  await app.setAirplaneMode(true);
  await scrollListToRow(20);

  expect(screen.getByText('Old article')).toBeOnTheScreen();
});

it('removes the download of a withdrawn article on pull to refresh', async () => {
  await launchAndDownload(app);
  await pressButton('Back');
  await advanceTime(1000);
  app.backend.content.newsletters = [];

  await pullToRefresh();

  await waitUntil(() => expect(listDownloadFiles(app)).toEqual([]));
});
