import {HEADINGS, readStyle, renameElement} from './elements.js';

/**
 * @typedef {object} FlatItem A list item that a word processor wrote without its list.
 * @property {Element} element
 * @property {number} level
 * @property {'ul' | 'ol'} listTag
 * @property {string} [number]
 */

/** Word writes a paragraph with a style such as "mso-list:l0 level2", and its marker as text. */
const listWordItems = body =>
  [...body.querySelectorAll('[data-style*="mso-list"]')].flatMap(element => {
    const level = /level(\d+)/.exec(readStyle(element, 'mso-list'))?.[1];
    if (!level || element.matches(`li, ${HEADINGS}`)) {
      return [];
    }
    const markerElement = [...element.querySelectorAll('span')].find(
      span => readStyle(span, 'mso-list') === 'ignore',
    );
    markerElement?.remove();
    const marker = markerElement?.textContent.trim() ?? '';
    return {
      element: renameElement(element, 'li'),
      level: Number(level),
      listTag: /\d|\p{L}[.)]/u.test(marker) ? 'ol' : 'ul',
      number: /(\d+)\D*$/.exec(marker)?.[1],
    };
  });

/** Word for the web wraps each item in a list of its own. */
const listWordOnlineItems = body =>
  [...body.querySelectorAll('.ListContainerWrapper')].flatMap(wrapper => {
    const items = [...wrapper.querySelectorAll('li')].map(element => ({
      element,
      level: Number(element.dataset.ariaLevel ?? 1),
      listTag: element.parentElement.localName,
      number: element.previousElementSibling
        ? undefined
        : element.parentElement.getAttribute('start'),
    }));
    wrapper.replaceWith(...items.map(item => item.element));
    return items;
  });

/** @param {FlatItem[]} items */
const nestItems = items => {
  let openLists = [];
  for (const {element, level, listTag, number} of items) {
    const isAdjacent = element.previousElementSibling === openLists[0]?.list;
    openLists = openLists.filter(
      open =>
        isAdjacent &&
        (open.level < level ||
          (open.level === level && open.list.localName === listTag)),
    );
    if (openLists.at(-1)?.level !== level) {
      const list = element.ownerDocument.createElement(listTag);
      element.before(list);
      openLists.at(-1)?.list.lastElementChild.append(list);
      openLists.push({list, level});
    }
    openLists.at(-1).list.append(element);
    if (number) {
      element.setAttribute('value', number);
    }
  }
};

/** Leaves a `value` only on the items that do not count on from the previous one. */
const keepWrittenNumbers = list => {
  let expectedNumber = 1;
  for (const [index, item] of list.querySelectorAll(':scope > li').entries()) {
    const number =
      item.getAttribute('value') ??
      `${index === 0 ? list.start : expectedNumber}`;
    if (number === `${expectedNumber}`) {
      item.removeAttribute('value');
    } else {
      item.setAttribute('value', number);
    }
    expectedNumber = Number(number) + 1;
  }
};

export const normalizeLists = body => {
  nestItems(listWordItems(body));
  nestItems(listWordOnlineItems(body));
  body.querySelectorAll('ol').forEach(keepWrittenNumbers);
};
