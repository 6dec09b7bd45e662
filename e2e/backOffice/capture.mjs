// `npm run screenshots`: writes every scenario to build/screenshots/back-office/.
import {expect, test} from './fixtures.mjs';
import {SCENARIOS} from './scenarios.mjs';

for (const [name, showScenario] of Object.entries(SCENARIOS)) {
  test(`back-office ${name}`, async ({office, server}) => {
    await showScenario({office, server});
    await office.page.waitForLoadState('networkidle');
    await expect(office.page.locator('.preview-screen:empty')).toHaveCount(0);

    await office.page.screenshot({
      path: `build/screenshots/back-office/${name.replace(/\W/g, '-')}.png`,
    });
  });
}
