import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  openNotificationSettings,
  setUpNotificationTestApp,
  toggleSwitch,
} from '../../../../test/support/notifications';
import {
  findRole,
  findText,
  pressButton,
  waitForTextRemoval,
} from '../../../../test/support/user';

const app = setUpNotificationTestApp();

const findMoreRow = async () => {
  await pressButton('More');
  return findRole('button', /^Notifications/);
};

it('is listed in More as "On" with consent and permission', async () => {
  await app.launchRegistered();

  expect(await findMoreRow()).toHaveTextContent(/On/);
});

it('keeps a choice after a restart', async () => {
  await app.launchRegistered();
  await openNotificationSettings();
  await toggleSwitch('Advice');

  await app.relaunch();
  await openNotificationSettings();

  expect(await findRole('switch', 'Advice')).not.toBeChecked();
});

describe('without consent', () => {
  beforeEach(() => app.launch());

  it('is listed in More as "Off"', async () => {
    expect(await findMoreRow()).toHaveTextContent(/Off/);
  });

  it('enables only the master switch', async () => {
    await openNotificationSettings();

    expect(screen.getByRole('switch', {disabled: false})).toHaveAccessibleName(
      /Allow notifications/,
    );
  });

  it('shows the system prompt when the master switch is turned on', async () => {
    await openNotificationSettings();

    await toggleSwitch('Allow notifications');

    expect(app.adapters.pushService.calls).toContainEqual([
      'requestPermission',
    ]);
  });
});

describe('with the permission denied', () => {
  const BANNER_TITLE = 'Your phone is blocking notifications';

  beforeEach(async () => {
    app.adapters.notificationPermission.promptAnswer = 'denied';
    await app.launchRegistered();
  });

  it('is listed in More as "Off"', async () => {
    expect(await findMoreRow()).toHaveTextContent(/Off/);
  });

  it('announces the banner', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await openNotificationSettings();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      BANNER_TITLE,
    );
  });

  it("opens the phone's settings from the banner", async () => {
    await openNotificationSettings();

    await pressButton('Open settings');

    expect(app.adapters.notificationPermission.settingsOpenCount).toBe(1);
  });

  it('clears the banner when the user returns with the permission granted', async () => {
    await openNotificationSettings();
    await findText(BANNER_TITLE);

    app.adapters.notificationPermission.setStatus('granted');
    await app.returnToForeground();

    expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
  });
});

describe.each([
  ['is unreachable', {isOffline: true}, /^Offline/],
  ['responds with 500', {failureStatus: 500}, /^Something went wrong/],
])('after a change while the server %s', (description, switches, heading) => {
  const NOTICE = /Your choices are saved and will be sent later/;

  beforeEach(async () => {
    await app.launchRegistered();
    await openNotificationSettings();
    Object.assign(app.backend, switches);
    await toggleSwitch('Events');
    await findText(NOTICE);
  });

  it('names the cause', () => {
    expect(screen.getByText(NOTICE)).toHaveTextContent(heading);
  });

  it('keeps the switch as the user set it', () => {
    expect(screen.getByRole('switch', {name: 'Events'})).not.toBeChecked();
  });

  it('sends it on Retry', async () => {
    Object.assign(app.backend, {isOffline: false, failureStatus: null});

    await pressButton('Retry');
    await waitForTextRemoval(NOTICE);

    expect(app.getServerPrefs().topics.events).toBe(false);
  });
});
