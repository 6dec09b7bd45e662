import {dropCursor} from 'prosemirror-dropcursor';
import {gapCursor} from 'prosemirror-gapcursor';
import {closeHistory, history} from 'prosemirror-history';
import {EditorState, Selection} from 'prosemirror-state';
import {tableEditing} from 'prosemirror-tables';
import {EditorView} from 'prosemirror-view';
import {parseDocument} from 'richText/parseDocument.js';
import {serializeDocument} from 'richText/serializeDocument.js';
import {createClipboardPlugin} from './clipboard.js';
import {KEYMAPS} from './keymaps.js';
import {limitsPlugin} from './limitsPlugin.js';
import {blockSavingDuringUploads} from './mediaUploads.js';
import {MediaView} from './MediaView.js';
import {showNotice} from './notice.js';
import {createToolbarPlugin} from './toolbar.js';

// Saving replaces the page. The next editor of a field continues with the
// selection and the undo history of the previous one.
const previousEditors = new Map();

const createState = doc =>
  EditorState.create({
    doc,
    plugins: [
      ...KEYMAPS,
      history(),
      dropCursor({color: 'currentcolor'}),
      gapCursor(),
      tableEditing(),
    ],
  });

const buildAttributes = (textarea, {doc}) => {
  const copiedAttributes = [...textarea.attributes]
    .filter(({name}) => name === 'lang' || name.startsWith('aria-'))
    .map(({name, value}) => [name, value]);
  const isEmpty =
    doc.childCount === 1 &&
    doc.firstChild.isTextblock &&
    doc.firstChild.childCount === 0;
  return {
    ...Object.fromEntries(copiedAttributes),
    id: `${textarea.id}-editor`,
    class: isEmpty ? 'prose empty' : 'prose',
    role: 'textbox',
    tabindex: '0',
    'aria-multiline': 'true',
    'aria-placeholder': textarea.placeholder,
  };
};

const createMediaView = (...parameters) => new MediaView(...parameters);

/**
 * Edits the Markdown in the field's textarea. An edit sets its value and fires
 * "input". A script that sets the value fires "change" to have it shown.
 */
export const createEditor = field => {
  const textarea = field.querySelector('textarea');
  const scroller = field.querySelector('[data-content]');
  const readSource = () => ({
    markdown: textarea.value,
    doc: parseDocument(textarea.value),
  });

  const previous = previousEditors.get(textarea.id);
  const isContinued = previous?.textarea.value.trim() === textarea.value.trim();
  previous?.view.destroy();
  let source = isContinued
    ? {markdown: textarea.value, doc: previous.view.state.doc}
    : readSource();

  // A body that nobody changed keeps its bytes, and so outdates no translation.
  const writeValue = doc => {
    const markdown = doc.eq(source.doc)
      ? source.markdown
      : serializeDocument(doc);
    if (markdown !== textarea.value) {
      textarea.value = markdown;
      textarea.dispatchEvent(new Event('input', {bubbles: true}));
    }
  };

  const view = new EditorView(scroller, {
    state: isContinued ? previous.view.state : createState(source.doc),
    plugins: [
      createClipboardPlugin(),
      createToolbarPlugin(field.querySelector('[role="toolbar"]')),
      limitsPlugin,
    ],
    nodeViews: {figure: createMediaView, image: createMediaView},
    attributes: state => buildAttributes(textarea, state),
    editable: () => !textarea.matches(':disabled, [readonly]'),
    // The table's buttons cover the bottom edge.
    scrollThreshold: {top: 0, right: 0, bottom: 56, left: 0},
    scrollMargin: {top: 16, right: 16, bottom: 64, left: 16},
    dispatchTransaction(transaction) {
      const previousDoc = view.state.doc;
      view.updateState(view.state.apply(transaction));
      if (view.state.doc !== previousDoc) {
        writeValue(view.state.doc);
      }
      // The end of an upload changes the document too, outside the history.
      if (
        transaction.docChanged &&
        transaction.getMeta('addToHistory') !== false
      ) {
        showNotice(view, '');
      }
    },
  });

  textarea.addEventListener('change', () => {
    source = readSource();
    const {tr, doc} = view.state;
    tr.replaceWith(0, doc.content.size, source.doc.content);
    view.dispatch(closeHistory(tr).setSelection(Selection.atStart(tr.doc)));
  });
  // The browser's own events come before the textarea has the new value.
  scroller.addEventListener('input', event => event.stopPropagation());
  blockSavingDuringUploads(view, textarea.form);

  const editor = {
    view,
    textarea,
    scrollTop: isContinued ? previous.scrollTop : 0,
  };
  scroller.scrollTop = editor.scrollTop;
  scroller.addEventListener('scroll', () => {
    editor.scrollTop = scroller.scrollTop;
  });
  previousEditors.set(textarea.id, editor);
};
