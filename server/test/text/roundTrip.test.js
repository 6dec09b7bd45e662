import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import {renderMarkdown} from '../../src/text/markdown.js';
import {parseDocument} from '../../src/text/richText/parseDocument.js';
import {schema} from '../../src/text/richText/schema.js';
import {serializeDocument} from '../../src/text/richText/serializeDocument.js';
import {
  arbitraryDocument,
  describeNode,
} from '../support/arbitraryDocuments.js';
import {readCases} from '../support/readCases.js';

const CASES = readCases('markdownCases.json');

const serializeText = text =>
  serializeDocument(
    schema.node('doc', null, schema.node('paragraph', null, schema.text(text))),
  );

describe('a document that is stored as Markdown', () => {
  it('keeps any text and formatting', () => {
    fc.assert(
      fc.property(arbitraryDocument, doc => {
        const reopenedDoc = parseDocument(serializeDocument(doc));

        assert.deepEqual(describeNode(reopenedDoc), describeNode(doc));
      }),
      {seed: 20270608, numRuns: 500},
    );
  });

  it('links a typed URL whole, whatever syntax it contains', () => {
    const markdown = serializeText('See https://example.com/a_b_c~d.');

    assert.equal(
      renderMarkdown(markdown),
      '<p>See <a href="https://example.com/a_b_c~d">https://example.com/a_b_c~d</a>.</p>\n',
    );
  });

  it('links a typed email address whole', () => {
    const markdown = serializeText('first_last@example.com');

    assert.equal(
      renderMarkdown(markdown),
      '<p><a href="mailto:first_last@example.com">first_last@example.com</a></p>\n',
    );
  });

  it('leaves ordinary prose unescaped', () => {
    const text = 'Tea & honey: 4.50 € (2 + 1 free) – "omega-3", #1!';

    assert.equal(serializeText(text), text);
  });
});

describe('a stored body that is opened and saved', () => {
  const assertSameRendering = source =>
    assert.equal(
      renderMarkdown(serializeDocument(parseDocument(source))),
      renderMarkdown(source),
    );

  for (const {description, markdown} of CASES) {
    it(`still ${description}`, () => assertSameRendering(markdown));
  }

  for (const [description, source] of [
    ['heading levels', '# One\n\n### Three #\n\n###### Six'],
    ['an underlined heading of two lines', 'Linden\nharvest\n---'],
    ['code', 'Use `LINDEN10`\n\n    indented *code*\n\n~~~\n```\n~~~'],
    ['strikethrough', '~~5 €~~ 4 €'],
    ['a link with a title', '[Shop](https://example.com "The \\"range\\"")'],
    ['a reference link', '[Shop][1]\n\n[1]: https://example.com'],
    ['an image within a line', 'Before ![Dusk](/media/a.jpg) after'],
    ['a linked image', '[![Dusk](/media/a.jpg)](https://example.com)'],
    ['an image in a table', '| a |\n| - |\n| ![](/media/a.jpg) |'],
    ['a loose list', '- Linden\n\n- Mint\n\n  Fresh'],
    ['two lists in a row', '- Linden\n* Mint'],
    ['a year alone on a line', '2027.'],
    ['a paragraph of a no-break space', 'One\n\n&nbsp;\n\nTwo'],
    ['an empty body', ''],
  ]) {
    it(`keeps ${description}`, () => assertSameRendering(source));
  }
});
