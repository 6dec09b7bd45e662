import {strFromU8, unzipSync} from 'fflate';
import mapValues from 'lodash-es/mapValues.js';

/**
 * Fills the targets of an exported file, as a translator would. `translations`
 * maps the XML of a source to that of its target, as an object or a function.
 */
export const fillTargets = (xml, translations) =>
  xml.replace(
    /<source>(.*)<\/source>(\s*)<target.*<\/target>/g,
    (unit, source, indentation) => {
      const target =
        typeof translations === 'function'
          ? translations(source)
          : translations[source];
      return target === undefined
        ? unit
        : `<source>${source}</source>${indentation}<target state="translated">${target}</target>`;
    },
  );

/** Returns the text of each file of a ZIP archive, by name. */
export const unzipTexts = bytes =>
  mapValues(unzipSync(bytes), content => strFromU8(content));
