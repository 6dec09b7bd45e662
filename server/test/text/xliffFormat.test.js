import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import {parseDocument} from '../../src/text/richText/parseDocument.js';
import {serializeDocument} from '../../src/text/richText/serializeDocument.js';
import {
  arbitraryDocument,
  describeNode,
} from '../support/arbitraryDocuments.js';
import {fillTargets} from '../support/xliff.js';
import {exportFields, importFile} from '../support/xliffFiles.js';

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
