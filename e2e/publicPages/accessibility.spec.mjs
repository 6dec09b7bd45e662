import {expect, test} from '../support/fixtures.mjs';
import {listSeriousViolations} from '../support/listSeriousViolations.mjs';
import {SCENARIOS} from './scenarios.mjs';

test.use({viewport: {width: 320, height: 568}});

for (const [name, prepareScenario] of Object.entries(SCENARIOS)) {
  test(`${name} is accessible on a small phone in both themes`, async ({
    page,
    server,
  }) => {
    await page.goto(await prepareScenario(server, 'de'));

    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({colorScheme});

      expect(await listSeriousViolations(page), colorScheme).toEqual([]);
    }
  });
}
