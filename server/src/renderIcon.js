import {readFileSync} from 'node:fs';
import memoize from 'lodash-es/memoize.js';
import nunjucks from 'nunjucks';

/** Each Material Design icon is read on first use: the whole set would take megabytes. */
export const renderIcon = memoize(name => {
  const url = new URL(import.meta.resolve(`@mdi/svg/svg/${name}.svg`));
  const [pathElement] = readFileSync(url, 'utf8').match(/<path.*\/>/);
  return new nunjucks.runtime.SafeString(
    `<svg class="icon" viewBox="0 0 24 24" width="20" height="20" aria-hidden="true">${pathElement}</svg>`,
  );
});
