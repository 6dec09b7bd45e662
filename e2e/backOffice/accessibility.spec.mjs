import {listSeriousViolations} from '../support/listSeriousViolations.mjs';
import {expect, test} from './fixtures.mjs';
import {SCENARIOS} from './scenarios.mjs';

const DISPLAYS = [
  {width: 1280, height: 832, colorScheme: 'light'},
  {width: 768, height: 1024, colorScheme: 'dark'},
  {width: 360, height: 780, colorScheme: 'light'},
];

for (const [name, showScenario] of Object.entries(SCENARIOS)) {
  test(`${name} is accessible on a desktop, a tablet and a phone`, async ({
    backOffice,
    server,
  }) => {
    const {page} = backOffice;
    await showScenario({backOffice, server});
    await page.waitForLoadState();
    await expect(page.locator('[data-pane-content]:empty:visible')).toHaveCount(
      0,
    );

    for (const {width, height, colorScheme} of DISPLAYS) {
      await page.setViewportSize({width, height});
      await page.emulateMedia({colorScheme});

      expect(await listSeriousViolations(page), `at ${width} px`).toEqual([]);
      await expect(page.locator('html')).toHaveJSProperty('scrollWidth', width);
    }
  });
}
