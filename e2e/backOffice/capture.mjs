// `npm run screenshots`: writes every scenario to build/screenshots/back-office/.
import {expect, test} from './fixtures.mjs';
import {SCENARIOS} from './scenarios.mjs';

for (const [name, showScenario] of Object.entries(SCENARIOS)) {
  test(`back-office ${name}`, async ({backOffice, server}) => {
    await showScenario({backOffice, server});
    await backOffice.page.waitForLoadState('networkidle');
    await expect(
      backOffice.page.locator('[data-pane-content]:empty:visible'),
    ).toHaveCount(0);

    await backOffice.page.screenshot({
      path: `build/screenshots/back-office/${name.replace(/\W/g, '-')}.png`,
    });
  });
}
