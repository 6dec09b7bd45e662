// `npm run screenshots`: writes every scenario to build/screenshots/public-pages/.
import {test} from '../support/fixtures.mjs';
import {SCENARIOS} from './scenarios.mjs';

const DISPLAYS = {
  light: {colorScheme: 'light', locale: 'en'},
  dark: {colorScheme: 'dark', locale: 'en'},
  'small-de': {locale: 'de', viewport: {width: 320, height: 568}},
  desktop: {
    locale: 'en',
    viewport: {width: 1280, height: 832},
    isMobile: false,
    userAgent: 'Mozilla/5.0 (Windows NT 10.0)',
  },
};

const PHONE_USER_AGENT = 'Mozilla/5.0 (Linux; Android 10; K)';

for (const [displayName, display] of Object.entries(DISPLAYS)) {
  test.describe(displayName, () => {
    test.use({
      userAgent: PHONE_USER_AGENT,
      javaScriptEnabled: false,
      ...display,
    });

    for (const [name, prepareScenario] of Object.entries(SCENARIOS)) {
      test(name, async ({page, server, locale}) => {
        await page.goto(await prepareScenario(server, locale));

        await page.screenshot({
          path: `build/screenshots/public-pages/${name}-${displayName}.png`,
          fullPage: true,
        });
      });
    }
  });
}
