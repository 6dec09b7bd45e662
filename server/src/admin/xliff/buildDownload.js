import {strToU8, zipSync} from 'fflate';
import escape from 'lodash-es/escape.js';
import kebabCase from 'lodash-es/kebabCase.js';
import {splitIntoCodes} from './inlineCodes.js';
import {listUnits, parseFields} from './units.js';

const MAX_NAME_WORDS = 6;

// XML cannot hold these characters, not even as entities.
const escapeXml = text =>
  escape(text.replace(/(?!\t)[\p{Cc}\ufffe\uffff]/gu, ' '));

const PART_WRITERS = {
  text: ({text}) => escapeXml(text),
  open: ({code}) => `<g id="${code.id}" ctype="${code.ctype}">`,
  close: () => '</g>',
  // The space keeps two lines apart in a tool that drops codes.
  placeholder: ({code}) =>
    `${code.ctype === 'lb' ? ' ' : ''}<x id="${code.id}" ctype="${code.ctype}"/>`,
};

const writeUnit = ({id, field, kind, nodes}) => {
  const source = splitIntoCodes(nodes)
    .map(part => PART_WRITERS[part.type](part))
    .join('');
  const limit =
    field.format === 'line'
      ? ` maxwidth="${field.maxLength}" size-unit="char"`
      : '';
  const note = limit ? `at most ${field.maxLength} characters` : kind;
  return `
      <trans-unit id="${id}"${limit}>
        <source>${source}</source>
        <target></target>
        <note>${field.label}: ${note}</note>
      </trans-unit>`;
};

// Translation tools keep `original`, so it tells the import what was exported.
const writeFile = ({
  item,
  lang,
  unitsXml,
}) => `<?xml version="1.0" encoding="UTF-8"?>
<xliff version="1.2" xmlns="urn:oasis:names:tc:xliff:document:1.2">
  <file original="${item.type}/${item.id}/${item.revision}" source-language="${item.shared.originalLang}" target-language="${lang}" datatype="plaintext">
    <body>${unitsXml}
    </body>
  </file>
</xliff>
`;

/**
 * A job that writes the item's original as one XLIFF file for each of `langs`.
 * Several files are returned as a ZIP archive.
 *
 * @returns {{fileName: string, content: Uint8Array}}
 */
export const buildXliffDownload = ({item, versionFields, langs}) => {
  const {fields} = item.versions[item.shared.originalLang];
  const unitsXml = listUnits(parseFields(versionFields, fields))
    .map(writeUnit)
    .join('');
  const words = kebabCase(item.title).match(/[\p{L}\p{N}]{1,15}/gu) ?? [
    item.type,
  ];
  const name = words.slice(0, MAX_NAME_WORDS).join('-');
  const files = langs.map(lang => [
    `${name}.${lang}.xlf`,
    strToU8(writeFile({item, lang, unitsXml})),
  ]);

  const [fileName, content] =
    files.length === 1
      ? files[0]
      : [`${name}.zip`, zipSync(Object.fromEntries(files))];
  return {fileName, content};
};
