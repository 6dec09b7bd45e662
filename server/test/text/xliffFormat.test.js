import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import {getContentType} from '../../src/admin/content/contentTypes.js';
import {buildXliffDownload} from '../../src/admin/xliff/buildDownload.js';
import {parseXliff} from '../../src/admin/xliff/parseXliff.js';
import {translateVersion} from '../../src/admin/xliff/translateVersion.js';
import {parseFields} from '../../src/admin/xliff/units.js';
import {parseDocument} from '../../src/text/richText/parseDocument.js';
import {serializeDocument} from '../../src/text/richText/serializeDocument.js';
import {
  arbitraryDocument,
  describeNode,
} from '../support/arbitraryDocuments.js';
import {fillTargets} from '../support/xliff.js';

const {versionFields} = getContentType('newsletter');

const exportFields = fields => {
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

const importFile = (fields, content) =>
  translateVersion(
    parseFields(versionFields, fields),
    parseXliff(Buffer.from(content))[0].targetsById,
  );

const translateBody = (bodyMarkdown, translations) =>
  importFile(
    {bodyMarkdown},
    fillTargets(exportFields({bodyMarkdown}), translations),
  );

const listSources = xml =>
  [...xml.matchAll(/<source>(.*)<\/source>/g)].map(match => match[1]);

describe('an exported file', () => {
  it('has a unit for each field and block with text', () => {
    const xml = exportFields({
      title: 'Harvest',
      excerpt: '',
      bodyMarkdown:
        '## June\n\n- Linden\n\n---\n\n![Dusk](/media/a.jpg)\n\n| Tea | |\n| - | - |',
    });

    assert.deepEqual(listSources(xml), [
      'Harvest',
      'June',
      'Linden',
      'Dusk',
      'Tea',
    ]);
  });

  it('writes links, emphasis and line breaks as inline codes', () => {
    const xml = exportFields({
      bodyMarkdown: '**Tea** &\n[honey](https://example.com)',
    });

    assert.deepEqual(listSources(xml), [
      '<g id="1" ctype="bold">Tea</g> &amp; <x id="2" ctype="lb"/><g id="3" ctype="link">honey</g>',
    ]);
  });
});

describe('an imported file', () => {
  it('takes its structure and media from the original', () => {
    const {fields} = translateBody(
      '## June\n\n18. Tasting\n2. Walk\n\n![Dusk](/media/a.jpg)',
      {
        June: 'Juni',
        Tasting: 'Probe',
        Walk: 'Gang',
        Dusk: 'Abend',
      },
    );

    assert.equal(
      fields.bodyMarkdown,
      '## Juni\n\n18. Probe\n2. Gang\n\n![Abend](/media/a.jpg)',
    );
  });

  it('may reorder the inline codes', () => {
    const {fields} = translateBody(
      '**Buy** [tea](tel:1)',
      () => '<g id="2">Tee</g> <g id="1">kaufen</g>',
    );

    assert.equal(fields.bodyMarkdown, '[Tee](tel:1) **kaufen**');
  });

  it('keeps text that looks like Markdown as text', () => {
    const {fields} = translateBody(
      'Dear all',
      () => '18. Mai: Kund*innen und Berater*innen',
    );

    assert.equal(
      parseDocument(fields.bodyMarkdown).toString(),
      'doc(paragraph("18. Mai: Kund*innen und Berater*innen"))',
    );
  });

  it('returns any body whose targets equal their sources', () => {
    fc.assert(
      fc.property(arbitraryDocument, doc => {
        const original = {
          title: 'Harvest',
          bodyMarkdown: serializeDocument(doc),
        };
        const xml = fillTargets(exportFields(original), source =>
          source.replace('Harvest', 'Ernte'),
        );

        const {fields} = importFile(original, xml);

        assert.deepEqual(
          describeNode(parseDocument(fields.bodyMarkdown)),
          describeNode(doc),
        );
      }),
      {seed: 20270608, numRuns: 150},
    );
  });

  it('needs no target for a number', () => {
    assert.deepEqual(translateBody('Tea\n\n4.50 €', {Tea: 'Tee'}).gaps, []);
  });

  it('warns about a sentence that equals the original', () => {
    const {warnings} = translateBody(
      'Tea\n\nYou notice the scent first, long before sunrise.',
      source => source.replace('Tea', 'Tee'),
    );

    assert.match(
      warnings[0],
      /“You notice the scent.*the same as the original/,
    );
  });

  for (const [description, target, expectedGap] of [
    ['a missing code', 'Zum Shop', /the tag for a link is missing/],
    ['an empty code', 'Zum Shop<g id="1"/>', /the tag for a link is missing/],
    [
      'a code that is never closed',
      'Zum <bx id="1"/>Shop',
      /the tag for a link is missing or broken/,
    ],
    [
      'an unknown code',
      '<g id="7">Zum</g> <g id="1">Shop</g>',
      /a tag that the original lacks/,
    ],
  ]) {
    it(`names ${description} and keeps the text`, () => {
      const {gaps, fields} = translateBody(
        'To the [shop](tel:1)',
        () => target,
      );

      assert.match(gaps[0], expectedGap);
      assert.equal(parseDocument(fields.bodyMarkdown).textContent, 'Zum Shop');
    });
  }
});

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
