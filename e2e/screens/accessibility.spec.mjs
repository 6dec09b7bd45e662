import AxeBuilder from '@axe-core/playwright';
import {expect, test} from '../support/fixtures.mjs';
import {SCENARIOS, showScenario} from './scenarios.mjs';

for (const name of Object.keys(SCENARIOS)) {
  test(`${name} has no serious axe violation`, async ({app, page, server}) => {
    await showScenario(name, {app, page, server, theme: 'dark'});

    const {violations} = await new AxeBuilder({page}).analyze();

    const seriousViolations = violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .map(({id, nodes}) => `${id}: ${nodes[0].html}`);
    expect(seriousViolations).toEqual([]);
  });
}
