import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import {
  openNotificationSettings,
  setUpNotificationTestApp,
  toggleSwitch,
} from '../../../../test/support/notifications';
import {waitUntil} from '../../../../test/support/time';
import {findRole, pressButton} from '../../../../test/support/user';

const app = setUpNotificationTestApp();

const EQUAL_TIMES_ERROR = 'Quiet hours can’t start and end at the same time.';

const firePickerEvent = (...args) =>
  act(async () => fireEvent(screen.getByTestId('time-picker'), ...args));

const pickTime = async (fieldName, time) => {
  await pressButton(fieldName);
  await firePickerEvent('change', time);
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }
};

const cancelPicker = async () => {
  if (Platform.OS === 'ios') {
    await firePickerEvent('change', '03:00');
    await pressButton('Close');
  } else {
    await firePickerEvent('dismiss');
  }
};

beforeEach(async () => {
  await app.launchRegistered();
  await openNotificationSettings();
  await toggleSwitch(/Quiet hours/);
  await app.waitForServerPrefs({quietEnabled: true});
});

it('starts as 22:00 to 07:00', async () => {
  expect(await findRole('button', 'From 22:00')).toBeOnTheScreen();
  expect(await findRole('button', 'Until 07:00')).toBeOnTheScreen();
});

it("follows the phone's 12-hour clock", async () => {
  app.adapters.phoneLocale.changeSettings({uses24HourClock: false});

  await app.returnToForeground();

  expect(await findRole('button', 'From 10:00 PM')).toBeOnTheScreen();
});

it('sends the picked times to the server', async () => {
  await pickTime('From 22:00', '00:00');
  await pickTime('Until 07:00', '08:30');

  await waitUntil(() =>
    expect(app.getServerPrefs()).toMatchObject({
      quietStart: '00:00',
      quietEnd: '08:30',
    }),
  );
});

it('keeps the time when the picker is cancelled', async () => {
  await pressButton('From 22:00');

  await cancelPicker();

  expect(screen.queryByTestId('time-picker')).not.toBeOnTheScreen();
  expect(await findRole('button', 'From 22:00')).toBeOnTheScreen();
});

describe('an end that equals the start', () => {
  beforeEach(() => pickTime('Until 07:00', '22:00'));

  it('shows an error', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(EQUAL_TIMES_ERROR);
  });

  it('keeps the previous end', async () => {
    expect(await findRole('button', 'Until 07:00')).toBeOnTheScreen();
  });

  it('is announced at each attempt', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await pickTime('Until 07:00', '22:00');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      EQUAL_TIMES_ERROR,
    );
  });

  it('leaves no error after a valid time is picked', async () => {
    await pickTime('Until 07:00', '06:00');

    expect(screen.queryByText(EQUAL_TIMES_ERROR)).not.toBeOnTheScreen();
  });
});
