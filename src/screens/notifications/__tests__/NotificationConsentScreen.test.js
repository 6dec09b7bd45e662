import {screen} from '@testing-library/react-native';
import {
  DEVICE_ID,
  setUpNotificationTestApp,
} from '../../../../test/support/notifications';
import {advanceTime, waitUntil} from '../../../../test/support/time';
import {findRole, findText, pressButton} from '../../../../test/support/user';

const app = setUpNotificationTestApp();

const ALL_TOPICS = {news: true, events: true, advice: true};

it('does not call the PushService before the user chooses', async () => {
  await app.openConsent();
  await advanceTime(1000);

  expect(app.adapters.pushService.calls).toEqual([]);
});

it('does not contact the server before the user chooses', async () => {
  await app.openConsent();
  await advanceTime(1000);

  expect(app.listDeviceRequests()).toEqual([]);
});

it('asks again when the app was closed without a choice', async () => {
  await app.openConsent();

  await app.relaunch();

  expect(await findRole('button', 'Not now')).toBeOnTheScreen();
});

describe('"Turn on notifications"', () => {
  it('shows the system prompt and then registers with the PushService', async () => {
    await app.launchRegistered();

    expect(app.adapters.pushService.calls).toEqual([
      ['requestPermission'],
      ['register', DEVICE_ID, ALL_TOPICS, 'en'],
    ]);
  });

  it('registers on the server with all topics on and quiet hours off', async () => {
    await app.launchRegistered();

    expect(app.getServerPrefs()).toEqual({
      consent: true,
      topics: ALL_TOPICS,
      quietEnabled: false,
      quietStart: '22:00',
      quietEnd: '07:00',
      lang: 'en',
      timeZone: 'Europe/Prague',
    });
  });

  it('opens News while the registration is pending', async () => {
    const heldRequests = app.holdRequests('PUT');

    await app.acceptConsent();
    await heldRequests.waitForRequest();

    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });

  it('opens News when the permission is denied', async () => {
    app.adapters.notificationPermission.promptAnswer = 'denied';

    await app.launchRegistered();

    expect(await findText('No newsletters yet')).toBeOnTheScreen();
  });

  it('disables both buttons while the system prompt is open', async () => {
    app.adapters.notificationPermission.request = () => new Promise(() => {});

    await app.acceptConsent();

    expect(screen.getAllByRole('button', {disabled: true})).toHaveLength(2);
  });

  it('repeats a failed system prompt at the next launch', async () => {
    const request = jest
      .spyOn(app.adapters.notificationPermission, 'request')
      .mockRejectedValueOnce(new Error('No activity is attached.'));
    await app.launchRegistered();

    await app.relaunch();

    await waitUntil(() => expect(request).toHaveBeenCalledTimes(2));
  });
});

describe('"Not now"', () => {
  beforeEach(async () => {
    await app.openConsent();
    await pressButton('Not now');
    await findText('No newsletters yet');
  });

  it('shows no system prompt', async () => {
    expect(await app.adapters.notificationPermission.getStatus()).toBe(
      'undetermined',
    );
  });

  it('sends nothing about the device to the server', () => {
    expect(app.listDeviceRequests()).toEqual([]);
  });

  it('is remembered at the next launch', async () => {
    await app.relaunch();

    expect(await findText('No newsletters yet')).toBeOnTheScreen();
  });
});
