import {screen} from '@testing-library/react-native';
import {
  launchAndDownload,
  listDownloadFiles,
} from '../../../../test/support/articles';
import {
  openNotificationSettings,
  setUpNotificationTestApp,
  toggleSwitch,
} from '../../../../test/support/notifications';
import {waitUntil} from '../../../../test/support/time';
import {findText, openTab, pressButton} from '../../../../test/support/user';

const app = setUpNotificationTestApp();

const restartInOutage = async () => {
  app.backend.isOffline = true;
  await app.restart();
  await findText('Offline');
};

describe('while the phone is connected and the server is down', () => {
  it("names the server in place of a download's photo", async () => {
    await launchAndDownload(app, {
      title: 'Harvest',
      bodyMarkdown: '![](/media/linden.jpg)',
    });
    await restartInOutage();

    await pressButton('Harvest');

    await findText(/Yours to read until/);
    expect(screen.getByText('Tilia can’t be reached')).toBeOnTheScreen();
  });

  it('names the server in the empty product picker', async () => {
    app.backend.isOffline = true;
    await app.launch();
    await openTab('Studio');

    await pressButton(/^Products/);

    expect(await findText(/^Tilia can’t be reached, so/)).toBeOnTheScreen();
  });
});

describe('when a request succeeds after an outage', () => {
  it('removes the download of an article that was withdrawn meanwhile', async () => {
    await launchAndDownload(app);
    await restartInOutage();
    app.backend.content.newsletters = [];
    app.backend.isOffline = false;

    await openTab('Testimonials');

    await waitUntil(() => expect(listDownloadFiles(app)).toEqual([]));
  });

  it('sends the notification choice that failed', async () => {
    await app.launchRegistered();
    await openNotificationSettings();
    app.backend.isOffline = true;
    await toggleSwitch('Events');
    await findText('Offline');
    app.backend.isOffline = false;

    await pressButton('Back');
    await pressButton('Advice');

    await waitUntil(() =>
      expect(app.getServerPrefs().topics.events).toBe(false),
    );
  });
});
