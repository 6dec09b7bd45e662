import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {load} from 'cheerio';
import {renderMarkdown} from '../../src/text/markdown.js';
import {readCases} from '../support/readCases.js';

const CASES = readCases('markdownCases.json');

/** Describes what a reader sees of `html`, in the terms of the cases. */
const describeHtml = html => {
  const $ = load(html.replaceAll('\n', ''));
  const mapElements = (selector, mapElement) =>
    $(selector)
      .toArray()
      .map(element => mapElement($(element)));

  const media = mapElements('.figure', figure => ({
    url: figure.find('[src]').attr('src'),
    caption: figure.text(),
  }));
  $('.figure').remove();
  $('br').replaceWith('\n');
  $('p, h2, li, th, td').append('\n');
  $('li > :is(ul, ol)')
    .filter((index, list) => list.previousSibling)
    .before('\n');
  for (const item of $('li')) {
    $(item).prepend(item.attribs.value ? `${item.attribs.value}. ` : '• ');
  }
  return {
    lines: $.text().split('\n').filter(Boolean),
    links: mapElements('a', link => ({
      text: link.text(),
      url: link.attr('href'),
    })),
    bold: mapElements('strong', element => element.text()),
    italic: mapElements('em', element => element.text()),
    media,
  };
};

describe('the Markdown dialect', () => {
  for (const {description, markdown, expected} of CASES) {
    it(description, () => {
      assert.deepEqual(describeHtml(renderMarkdown(markdown)), expected);
    });
  }
});
