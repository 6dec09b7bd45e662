export const HEADINGS = 'h1, h2, h3, h4, h5, h6';

/** Returns a property of the element's pasted inline style, or undefined. */
export const readStyle = (element, property) =>
  new RegExp(`(?:^|;)\\s*${property}\\s*:\\s*([^;]*)`, 'i')
    .exec(element.getAttribute('data-style') ?? '')?.[1]
    .trim()
    .toLowerCase();

export const listTextNodes = element =>
  [element, ...element.querySelectorAll('*')]
    .flatMap(parent => [...parent.childNodes])
    .filter(node => node.nodeType === Node.TEXT_NODE);

export const unwrapElement = element =>
  element.replaceWith(...element.childNodes);

/** Replaces `element` with one of `tagName` that has the same children. */
export const renameElement = (element, tagName) => {
  const replacement = element.ownerDocument.createElement(tagName);
  replacement.append(...element.childNodes);
  element.replaceWith(replacement);
  return replacement;
};

export const wrapNode = (node, tagName) => {
  const wrapper = node.ownerDocument.createElement(tagName);
  node.replaceWith(wrapper);
  wrapper.append(node);
};
