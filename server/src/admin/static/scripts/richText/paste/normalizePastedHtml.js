import {
  HEADINGS,
  readStyle,
  renameElement,
  unwrapElement,
  wrapNode,
} from './elements.js';
import {normalizeEmphasis} from './emphasis.js';
import {normalizeExponents} from './exponents.js';
import {normalizeImages} from './images.js';
import {normalizeLists} from './lists.js';
import {normalizeTables} from './tables.js';

// Page controls, and Word's comments, tracked deletions and paragraph marks.
const NON_CONTENT =
  'script, noscript, svg, iframe, nav, button, select, textarea, [hidden], ' +
  '.MsoCommentReference, .msoDel, .EOP, [data-style*="mso-element:comment"]';

const BLOCKS = `p, div, ul, ol, table, blockquote, figure, hr, ${HEADINGS}`;

// The Content-Security-Policy blocks inline styles even in a parsed document.
const parseHtml = html =>
  new DOMParser().parseFromString(
    html
      .replace(/<style\b[^]*?<\/style>/gi, '')
      .replace(/<[a-z][^>]*>/gi, tag =>
        tag.replace(/\sstyle=/gi, ' data-style='),
      ),
    'text/html',
  ).body;

const removeNonContent = body => {
  for (const element of body.querySelectorAll('*')) {
    if (
      element.matches(NON_CONTENT) ||
      readStyle(element, 'display') === 'none'
    ) {
      element.remove();
    }
  }
};

const convertStyledParagraphs = body => {
  for (const element of body.querySelectorAll('p.MsoTitle, [role="heading"]')) {
    renameElement(element, 'h2');
  }
  for (const element of body.querySelectorAll(
    'p.MsoQuote, p.MsoIntenseQuote',
  )) {
    wrapNode(element, 'blockquote');
  }
  // ProseMirror would join these to the text beside them.
  for (const element of body.querySelectorAll('details, summary')) {
    renameElement(element, 'div');
  }
};

// The toolbar could not turn code off again.
const convertCodeToText = body => {
  body.querySelectorAll('code').forEach(unwrapElement);
  for (const element of body.querySelectorAll('pre')) {
    const text = element.textContent;
    // The setter of `innerText` writes a <br> for each line break.
    renameElement(element, 'p').innerText = text;
  }
};

// Google and Outlook send links through a page of their own.
const REDIRECT_PATTERN =
  /^https:\/\/(www\.google\.com\/url|\w+\.safelinks\.protection\.outlook\.com\/)\?/;

const resolveRedirects = body => {
  for (const link of body.querySelectorAll('a[href]')) {
    if (REDIRECT_PATTERN.test(link.href)) {
      const parameters = new URLSearchParams(link.search);
      link.href = parameters.get('url') ?? parameters.get('q') ?? link.href;
    }
  }
};

const isBesideText = (node, direction) => {
  const sibling = node[direction];
  if (!sibling || sibling.matches?.(BLOCKS)) {
    return false;
  }
  return /\S/.test(sibling.textContent) || isBesideText(sibling, direction);
};

/** Writers space blocks with empty lines, and the reader has spacing of its own. */
const removeEmptyLines = body => {
  for (const block of body.querySelectorAll(`p, div, ${HEADINGS}`)) {
    if (
      !block.textContent.trim() &&
      !block.querySelector('figure, hr, table')
    ) {
      block.replaceWith(body.ownerDocument.createElement('div'));
    }
  }
  for (const lineBreak of body.querySelectorAll(
    `:has(> :is(${BLOCKS})) > br, .Apple-interchange-newline`,
  )) {
    if (
      !isBesideText(lineBreak, 'previousSibling') ||
      !isBesideText(lineBreak, 'nextSibling')
    ) {
      lineBreak.remove();
    }
  }
};

/**
 * Rewrites the HTML of Word, Google Docs, LibreOffice or a web page with the
 * elements that the schema reads. ProseMirror then drops everything else.
 *
 * @returns {{html: string, uploads?: object[], missingImageCount?: number}}
 */
export const normalizePastedHtml = (html, {canUpload}) => {
  const body = parseHtml(html);
  // What was copied from this editor has no images and no styles.
  if (body.matches(':has([data-pm-slice]):not(:has(img, [data-style]))')) {
    return {html};
  }
  removeNonContent(body);
  convertStyledParagraphs(body);
  convertCodeToText(body);
  normalizeLists(body);
  normalizeExponents(body);
  normalizeEmphasis(body);
  resolveRedirects(body);
  const {uploads, missingImageCount} = normalizeImages(body, {canUpload});
  normalizeTables(body);
  removeEmptyLines(body);
  return {html: body.innerHTML, uploads, missingImageCount};
};
