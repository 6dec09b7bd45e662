import {readFileSync} from 'node:fs';

const AXE_SOURCE = readFileSync(
  new URL(import.meta.resolve('axe-core/axe.min.js')),
  'utf8',
);

export const listSeriousViolations = async page => {
  // The Content-Security-Policy would block a script tag.
  if (await page.evaluate(() => !window.axe)) {
    await page.evaluate(AXE_SOURCE);
  }
  const violations = await page.evaluate(async () => {
    // The only frames are those of the stand-in company site.
    const options = {resultTypes: ['violations'], iframes: false};
    return (await window.axe.run(options)).violations;
  });
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .map(({id, nodes}) => `${id}: ${nodes[0].html}`);
};
