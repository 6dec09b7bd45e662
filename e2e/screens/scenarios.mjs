import {CALENDAR_SCENARIOS} from './calendarScenarios.mjs';
import {LIST_SCENARIOS} from './listScenarios.mjs';
import {MORE_SCENARIOS} from './moreScenarios.mjs';
import {NEWS_SCENARIOS} from './newsScenarios.mjs';
import {NOTIFICATION_SCENARIOS} from './notificationScenarios.mjs';
import {READER_SCENARIOS} from './readerScenarios.mjs';
import {STUDIO_SCENARIOS} from './studioScenarios.mjs';
import {WEB_SCENARIOS} from './webScenarios.mjs';

/** Each scenario takes a fresh install to one screen or state. */
export const SCENARIOS = {
  ...NEWS_SCENARIOS,
  ...READER_SCENARIOS,
  ...LIST_SCENARIOS,
  ...CALENDAR_SCENARIOS,
  ...MORE_SCENARIOS,
  ...STUDIO_SCENARIOS,
  ...WEB_SCENARIOS,
  ...NOTIFICATION_SCENARIOS,
};

const IDLE_DURATION_MS = 600;

/** Resolves once transitions and image loads have stopped changing the document. */
const waitForIdleDocument = page =>
  page.evaluate(
    idleDurationMs =>
      new Promise(resolve => {
        let timer = setTimeout(resolve, idleDurationMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, idleDurationMs);
        }).observe(document, {
          subtree: true,
          childList: true,
          attributes: true,
        });
      }),
    IDLE_DURATION_MS,
  );

export const showScenario = async (name, {theme, ...fixtures}) => {
  const {page} = fixtures;
  // Reduce Motion keeps skeletons still.
  await page.emulateMedia({reducedMotion: 'reduce'});
  await page.addInitScript(
    storedSettings => {
      localStorage.settings ??= storedSettings;
    },
    JSON.stringify({theme: JSON.stringify(theme)}),
  );

  await SCENARIOS[name](fixtures);
  await waitForIdleDocument(page);
};
