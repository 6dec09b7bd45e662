import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {load} from 'cheerio';
import {renderDiff, renderHighlights} from '../../src/text/diff.js';

const renderBodyDiff = (before, after) =>
  renderDiff(before, after, {isMarkdown: true}).replaceAll('\n', '');

describe('the diff of a plain field', () => {
  for (const [description, before, after, expectedHtml] of [
    ['marks nothing in equal texts', 'Linden tea', 'Linden tea', 'Linden tea'],
    [
      'marks replaced words as one run',
      'It blossoms at once.',
      'It blossoms overnight.',
      'It blossoms <del>at once</del> <ins>overnight</ins>.',
    ],
    ['marks a first text as added', '', 'Linden tea', '<ins>Linden tea</ins>'],
    [
      'marks words removed at the end',
      'Linden tea',
      'Linden',
      'Linden <del>tea</del>',
    ],
    [
      'keeps Greek words whole',
      'καλός ύπνος',
      'καλός ύμνος',
      'καλός <del>ύπνος</del> <ins>ύμνος</ins>',
    ],
    [
      'keeps Cyrillic words whole',
      'липовый мёд',
      'липовый мед',
      'липовый <del>мёд</del> <ins>мед</ins>',
    ],
    [
      'keeps a price whole',
      '4,50 €',
      '4,90 €',
      '<del>4,50</del> <ins>4,90</ins> €',
    ],
    ['keeps an emoji whole', 'Hi', 'Hi 👩‍🌾', 'Hi <ins>👩‍🌾</ins>'],
    [
      'keeps line breaks',
      'One\nTwo',
      'One\nThree',
      'One<br><del>Two</del> <ins>Three</ins>',
    ],
    ['escapes HTML', '<a>', '<b>', '&lt;<del>a</del> <ins>b</ins>&gt;'],
  ]) {
    it(description, () => {
      assert.equal(renderDiff(before, after), expectedHtml);
    });
  }
});

describe('the diff of a body', () => {
  for (const [description, before, after, expectedHtml] of [
    [
      'keeps the formatting',
      '## By **six**',
      '## By **five**',
      '<h2>By <strong><del>six</del> <ins>five</ins></strong></h2>',
    ],
    [
      'ignores another spelling of the same text',
      '*Tea* &amp; honey',
      '_Tea_ & honey',
      '<p><em>Tea</em> &amp; honey</p>',
    ],
    [
      'shows a removed paragraph before the next heading',
      'One\n\nTwo\n\n## End',
      'One\n\n## End',
      '<p>One</p><p><del>Two</del></p><h2>End</h2>',
    ],
    [
      'shows a removed last paragraph',
      'One\n\nTwo',
      'One',
      '<p>One</p><p><del>Two</del></p>',
    ],
    [
      'shows a removed list item as an item',
      '- A\n- B\n- C',
      '- A\n- C',
      '<ul><li>A</li><li><del>B</del></li><li>C</li></ul>',
    ],
    [
      'marks no word of a paragraph that was split',
      'One. Two.',
      'One.\n\nTwo.',
      '<p>One.</p><p>Two.</p>',
    ],
    [
      'marks a link whose target changed',
      '[Call](tel:1)',
      '[Call](tel:2)',
      '<p><a href="tel:2"><del>Call</del> <ins>Call</ins></a></p>',
    ],
  ]) {
    it(description, () => {
      assert.equal(renderBodyDiff(before, after), expectedHtml);
    });
  }

  it('shows a replaced photo beside its replacement', () => {
    const $ = load(
      renderBodyDiff('![Dusk](/media/a.jpg)', '![Dusk](/media/b.jpg)'),
    );

    assert.equal($('del img').attr('src'), '/media/a.jpg');
    assert.equal($('ins img').attr('src'), '/media/b.jpg');
  });

  it('shows a long body with nothing in common as replaced whole', () => {
    const buildBody = prefix =>
      Array.from({length: 20_000}, (item, index) => prefix + index).join(' ');

    const $ = load(renderBodyDiff(buildBody('old'), buildBody('new')));

    assert.equal($('ins').text(), buildBody('new'));
  });
});

describe('the highlights of an original', () => {
  it('mark added words and omit replaced ones', () => {
    const html = renderHighlights(
      'By six in the trees',
      'By five in the **oldest** trees',
      {isMarkdown: true},
    );

    assert.equal(
      html,
      '<p>By <mark>five</mark> in the <strong><mark>oldest</mark></strong> trees</p>\n',
    );
  });
});
