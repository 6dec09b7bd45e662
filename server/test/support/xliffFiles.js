import {randomUUID} from 'node:crypto';
import {getContentType} from '../../src/admin/content/contentTypes.js';
import {buildXliffDownload} from '../../src/admin/xliff/buildDownload.js';
import {parseXliff} from '../../src/admin/xliff/parseXliff.js';
import {translateVersion} from '../../src/admin/xliff/translateVersion.js';
import {parseFields} from '../../src/admin/xliff/units.js';

const {versionFields} = getContentType('newsletter');

/** Returns the German XLIFF file of a newsletter with `fields`. */
export const exportFields = fields => {
  const item = {
    type: 'newsletter',
    id: randomUUID(),
    revision: 1,
    title: 'Harvest',
    shared: {originalLang: 'en'},
    versions: {en: {fields}},
  };
  return Buffer.from(
    buildXliffDownload({item, versionFields, langs: ['de']}).content,
  ).toString();
};

export const importFile = (fields, content) =>
  translateVersion(
    parseFields(versionFields, fields),
    parseXliff(Buffer.from(content))[0].targetsById,
  );
