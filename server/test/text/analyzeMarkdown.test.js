import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {analyzeMarkdown} from '../../src/text/markdown.js';

// Markdown completes a short row with empty cells.
const buildTable = (columnCount, rowCount) =>
  `${'|a'.repeat(columnCount)}|\n${'|-'.repeat(columnCount)}|\n${'b\n'.repeat(rowCount)}\n`;

describe('analyzeMarkdown', () => {
  it('returns the text without syntax or targets, a line per block', () => {
    const {text} = analyzeMarkdown(
      '## Lin**den**\n\n[Tea](https://example.com) &amp; honey\n\n![Dusk](/media/a.jpg)',
    );

    assert.equal(text, 'Linden\nTea & honey\nDusk');
  });

  it('lists each media target once', () => {
    const {mediaTargets} = analyzeMarkdown(
      '![](/media/a.jpg)\n\n> ![](/media/b.mp4) ![](/media/a.jpg)',
    );

    assert.deepEqual(mediaTargets, ['/media/a.jpg', '/media/b.mp4']);
  });

  it('lists written links and URLs in the text', () => {
    const {links} = analyzeMarkdown('[Call](tel:123) or https://example.com');

    assert.deepEqual(links, ['tel:123', 'https://example.com']);
  });

  for (const [description, source] of [
    ['200 KB', 'ё'.repeat(102_400)],
    ['a table of 12 columns and 200 rows', buildTable(12, 200)],
    ['two lists of 500 items', `${'- a\n'.repeat(500)}${'1. a\n'.repeat(500)}`],
    ['nesting 10 deep', `${'> - '.repeat(5)}a`],
    ['mailto and tel links', '[a](mailto:a@example.com) [b](tel:+420123)'],
    ['an ftp URL in the text', 'See ftp://example.com'],
  ]) {
    it(`accepts ${description}`, () => {
      assert.equal(analyzeMarkdown(source).error, undefined);
    });
  }

  for (const [description, source, expectedError] of [
    ['more than 200 KB', 'ё'.repeat(102_401), /200 KB/],
    ['a table of 13 columns', buildTable(13, 1), /12 columns/],
    ['a table of 201 rows', buildTable(2, 201), /200 rows/],
    ['400 full tables', buildTable(12, 200).repeat(400), /25,000 cells/],
    ['a list of 501 items', '- a\n'.repeat(501), /500 items/],
    ['nesting 11 deep', `${'> - '.repeat(5)}> a`, /10 levels/],
    ['a link to another app', '[a](sms:123)', /“sms:123”/],
    ['a link without a host', '[a](https://)', /“https:\/\/”/],
    ['a link without a target', '[a]()', /The link “”/],
  ]) {
    it(`rejects ${description}`, () => {
      assert.match(analyzeMarkdown(source).error, expectedError);
    });
  }
});
