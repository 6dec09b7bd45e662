import {respondWithServerError} from '../support/routeHandlers.mjs';

const getSwitch = (page, name) => page.getByRole('switch', {name});

const openConsent = async ({app, page}) => {
  await page.goto('/');
  await app.pressButton(app.strings.disclaimer.accept);
};

/** Takes a fresh install to News, with `promptAnswer` given to the system prompt. */
export const acceptConsent = async ({app, page}, promptAnswer = 'granted') => {
  await openConsent({app, page});
  await page.evaluate(answer => {
    window.phone.notificationPermission.promptAnswer = answer;
  }, promptAnswer);
  await app.pressButton(app.strings.notifications.consent.accept);
};

const openSettings = async ({app, page}, promptAnswer) => {
  await acceptConsent({app, page}, promptAnswer);
  await app.openMoreEntry(app.strings.more.notifications);
};

const enableQuietHours = async ({app, page}, promptAnswer) => {
  await openSettings({app, page}, promptAnswer);
  await getSwitch(page, app.strings.notifications.quietHours).click();
};

const openEndTimePicker = async ({app, page}) => {
  await enableQuietHours({app, page});
  await page.getByRole('button', {name: /7.00/}).click();
};

export const NOTIFICATION_SCENARIOS = {
  'notification-consent': openConsent,
  notifications: openSettings,
  'notifications-off': async ({app}) => {
    await app.launch();
    await app.openMoreEntry(app.strings.more.notifications);
  },
  'notifications-denied': fixtures => enableQuietHours(fixtures, 'denied'),
  'notifications-offline': async ({app, page}) => {
    await openSettings({app, page});
    await app.setAirplaneMode(true);
    await getSwitch(page, app.strings.notifications.topics.advice).click();
    await page.getByRole('alert').waitFor();
  },
  'notifications-server-error': async ({app, page}) => {
    await page.route('**/devices/*/prefs', respondWithServerError);
    await openSettings({app, page});
    await page.getByRole('alert').waitFor();
  },
  'notifications-time-picker': openEndTimePicker,
  'notifications-equal-times': async ({app, page}) => {
    await openEndTimePicker({app, page});
    await page.getByRole('textbox').fill('22:00');
    await app.pressButton(app.strings.notifications.confirmTime);
  },
};
