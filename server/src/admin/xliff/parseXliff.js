import {DOMParser} from '@xmldom/xmldom';
import {decodeBuffer} from 'encoding-sniffer';
import {BYTES_PER_MEGABYTE} from '../../resources/media/limits.js';
import {MAX_FILE_MEGABYTES} from './limits.js';

/** A file that cannot be imported. The message is written for editors. */
export class InvalidXliffError extends Error {}

const ORIGINAL_PATTERN = /([0-9a-f-]{36})[/\\](\d{1,9})$/;

const parseXml = text => {
  // By default, xmldom repairs what it can, which may drop text.
  const onError = (level, message) => {
    throw new Error(message);
  };
  try {
    return new DOMParser({onError}).parseFromString(text, 'text/xml')
      .documentElement;
  } catch (cause) {
    throw new InvalidXliffError(
      `The XML is damaged near line ${cause.locator?.lineNumber || 1}. Look there for an unclosed tag, or a “&” or “<” in the text.`,
      {cause},
    );
  }
};

const findChild = (element, name) =>
  [...element.childNodes].find(child => child.localName === name);

const listDescendants = (element, name) => [
  ...element.getElementsByTagNameNS('*', name),
];

const readFileElement = element => {
  const [, itemId, revision] =
    ORIGINAL_PATTERN.exec(element.getAttribute('original')) ?? [];
  return {
    itemId,
    revision: Number(revision),
    languageTag: element.getAttribute('target-language'),
    targetsById: new Map(
      listDescendants(element, 'trans-unit').map(unit => [
        unit.getAttribute('id'),
        findChild(unit, 'target'),
      ]),
    ),
  };
};

/**
 * Reads each <file> of an XLIFF document. `revision` is the item's at the export.
 *
 * @param {Uint8Array} bytes
 * @returns {{itemId?: string, revision: number, languageTag: string | null, targetsById: Map<string, Element>}[]}
 */
export const parseXliff = bytes => {
  if (bytes.length > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new InvalidXliffError(
      `This file is larger than the limit of ${MAX_FILE_MEGABYTES} MB.`,
    );
  }
  const text = decodeBuffer(Buffer.from(bytes), {defaultEncoding: 'utf-8'});
  if (!/<(\w+:)?xliff\b/.test(text)) {
    throw new InvalidXliffError('This is not an XLIFF file.');
  }
  if (text.includes('\ufffd')) {
    throw new InvalidXliffError(
      'Some letters cannot be read. Save the file with the encoding UTF-8.',
    );
  }
  const root = parseXml(text.trim());
  const version = root.getAttribute('version');
  if (Number(version) >= 2) {
    throw new InvalidXliffError(
      `This is XLIFF ${version}. Save it as XLIFF 1.2.`,
    );
  }
  const fileElements = listDescendants(root, 'file');
  if (fileElements.length === 0) {
    throw new InvalidXliffError('This XLIFF file is empty.');
  }
  return fileElements.map(readFileElement);
};
