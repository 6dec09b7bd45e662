// `npm run screenshots`: writes every scenario to build/screenshots/<variant>/.
import {test} from '../support/fixtures.mjs';
import {SCENARIOS, showScenario} from './scenarios.mjs';

const LARGE_PHONE = {
  viewport: {width: 390, height: 844},
  insets: {top: 47, bottom: 34},
};
const SMALL_PHONE = {
  viewport: {width: 320, height: 568},
  insets: {top: 20, bottom: 0},
};

const VARIANTS = {
  dark: {...LARGE_PHONE, locale: 'en-GB', theme: 'dark'},
  light: {...LARGE_PHONE, locale: 'en-GB', theme: 'light'},
  'small-de': {...SMALL_PHONE, locale: 'de-DE', theme: 'dark'},
  'small-fi': {...SMALL_PHONE, locale: 'fi-FI', theme: 'light'},
  'small-el': {...SMALL_PHONE, locale: 'el-GR', theme: 'dark'},
};

for (const [variant, {viewport, insets, locale, theme}] of Object.entries(
  VARIANTS,
)) {
  test.describe(variant, () => {
    test.use({viewport, locale, deviceScaleFactor: 2});

    for (const name of Object.keys(SCENARIOS)) {
      test(name, async ({app, page, server, context}) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', {insets});

        await showScenario(name, {app, page, server, theme});

        await page.screenshot({
          path: `build/screenshots/${variant}/${name}.png`,
        });
      });
    }
  });
}
