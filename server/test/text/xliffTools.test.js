import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {fillTargets} from '../support/xliff.js';
import {exportFields, importFile} from '../support/xliffFiles.js';

describe('a file that a translation tool has saved', () => {
  const original = {bodyMarkdown: 'See the [range](tel:1). Enjoy.'};
  const TARGET = 'Zur <g id="1" ctype="link">Auswahl</g>. Genießen.';
  const xml = fillTargets(exportFields(original), () => TARGET);

  for (const [description, content] of [
    ['a byte order mark and CRLF', `\ufeff${xml.replaceAll('\n', '\r\n')}`],
    [
      'UTF-16',
      Buffer.from(`\ufeff${xml.replace('UTF-8', 'UTF-16')}`, 'utf16le'),
    ],
    [
      'a declared Latin-1 encoding',
      Buffer.from(xml.replace('UTF-8', 'ISO-8859-1'), 'latin1'),
    ],
    ['no indentation', xml.replace(/\n\s*/g, '')],
    [
      'indented inline codes',
      xml.replace(TARGET, '\n\tZur\n\t<g id="1">Auswahl</g>\n\t. Genießen.\n'),
    ],
    [
      'segment markers',
      xml.replace(
        TARGET,
        '<mrk mtype="seg" mid="1">Zur <g id="1">Auswahl</g>.</mrk> <mrk mtype="seg" mid="2">Genießen.</mrk>',
      ),
    ],
    [
      'paired codes',
      xml.replace(
        TARGET,
        'Zur <bpt id="1">&lt;a&gt;</bpt>Auswahl<ept id="1">&lt;/a&gt;</ept>. Genießen.',
      ),
    ],
    [
      'CDATA and a comment',
      xml.replace('Genießen.', '<![CDATA[Genießen.]]><!-- ok -->'),
    ],
    [
      'a suggestion from its memory',
      xml.replace(
        '<note>',
        '<alt-trans><target>Alt</target></alt-trans><note>',
      ),
    ],
    [
      'a namespace prefix',
      xml.replace(/<(\/?)(?=\w)/g, '<$1x:').replace('xmlns=', 'xmlns:x='),
    ],
    [
      'a state that it did not update',
      xml.replace('"translated"', '"needs-translation"'),
    ],
  ]) {
    it(`gives the same result with ${description}`, () => {
      assert.deepEqual(importFile(original, content), {
        fields: {bodyMarkdown: 'Zur [Auswahl](tel:1). Genießen.'},
        gaps: [],
        warnings: [],
      });
    });
  }

  for (const [description, content, message] of [
    [
      'an unclosed tag',
      xml.replace('Auswahl</g>', 'Auswahl'),
      /damaged near line 7/,
    ],
    ['an undeclared encoding', Buffer.from(xml, 'latin1'), /UTF-8/],
    [
      'version 2.0',
      xml.replace('version="1.2"', 'version="2.0"'),
      /Save it as XLIFF 1\.2/,
    ],
    ['another format', 'msgid "Tea"', /not an XLIFF file/],
    [
      'no translation',
      exportFields(original),
      /Nothing in this file is translated/,
    ],
  ]) {
    it(`is rejected with ${description}`, () => {
      assert.throws(() => importFile(original, content), {message});
    });
  }
});
