import {isAllowedLink, markdownParser} from 'richText/dialect.js';
import {schema} from 'richText/schema.js';
import {openDialog, waitForClose} from '../dialogs.js';
import {getField} from './notice.js';

const {link} = schema.marks;

/** Completes an email address, a phone number or a domain to a URL. */
const completeUrl = text => {
  if (/^[^\s@:/]+@[^\s@/]+\.[^\s@/]+$/.test(text)) {
    return `mailto:${text}`;
  }
  if (/^(tel:)?[+(\d][\d\s()./-]{2,}$/.test(text)) {
    return `tel:${text.replace(/(?<=\+.*)\(0\)|[^+\d]/g, '')}`;
  }
  return /^[^\s:/.]+\.[^\s:/]+(\/|$)/.test(text) ? `https://${text}` : text;
};

/** Returns undefined when `text` is no link that readers could open. */
const parseLink = text => {
  const href = markdownParser.normalizeLink(completeUrl(text.trim()));
  return isAllowedLink(href) ? href : undefined;
};

/** Returns the whole link around the selection, or else the selection. */
const findLinkRange = ({selection: {$from, from, to}}) => {
  const ranges = [];
  $from.parent.forEach((node, offset) => {
    const href = link.isInSet(node.marks)?.attrs.href;
    const start = $from.start() + offset;
    if (ranges.length === 0 || ranges.at(-1).href !== href) {
      ranges.push({from: start, href});
    }
    ranges.at(-1).to = start + node.nodeSize;
  });
  return (
    ranges.find(
      range => range.href && range.from <= from && to <= range.to,
    ) ?? {from, to}
  );
};

const askForLink = async (view, {from, to, href = ''}) => {
  const template = getField(view).querySelector('[data-link-dialog]');
  const form = template.content.firstElementChild.cloneNode(true);
  const {url, text, removeLink} = form.elements;
  url.value = href;
  text.closest('.field').hidden = from !== to;
  removeLink.hidden = !href;
  form.addEventListener('submit', event => {
    if (event.submitter !== removeLink && !parseLink(url.value)) {
      event.preventDefault();
      form.querySelector('.field-error').hidden = false;
      url.setAttribute('aria-invalid', 'true');
      url.focus();
    }
  });
  const action = await waitForClose(openDialog(form));
  return {
    action,
    href: parseLink(url.value),
    text: text.value.trim() || url.value.trim(),
  };
};

const runLinkDialog = async view => {
  const range = findLinkRange(view.state);
  const {from, to} = range;
  const {action, href, text} = await askForLink(view, range);
  const {tr} = view.state;
  if (action === 'remove') {
    view.dispatch(tr.removeMark(from, to, link));
  } else if (action === 'apply') {
    const mark = link.create({href});
    view.dispatch(
      from === to
        ? tr.insert(from, schema.text(text, [mark]))
        : tr.addMark(from, to, mark),
    );
  }
  view.focus();
};

export const editLink = (state, dispatch, view) => {
  const {node, $from} = state.selection;
  if (node?.isBlock || $from.parent.type.spec.code) {
    return false;
  }
  if (dispatch) {
    runLinkDialog(view);
  }
  return true;
};
