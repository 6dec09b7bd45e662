import {expect, test} from '../support/fixtures.mjs';
import {listSeriousViolations} from '../support/listSeriousViolations.mjs';
import {SCENARIOS, showScenario} from './scenarios.mjs';

for (const name of Object.keys(SCENARIOS)) {
  test(`${name} has no serious axe violation`, async ({app, page, server}) => {
    await showScenario(name, {app, page, server, theme: 'dark'});

    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
