import {pickMedia} from './mediaPicker.js';
import {getShortcutKey} from './recordForm.js';

const getSelectedText = ({value, selectionStart, selectionEnd}) =>
  value.slice(selectionStart, selectionEnd);

/** Replaces the selection with the three parts, and selects the middle one. */
const replaceSelection = (textarea, [before, selected = '', after = '']) => {
  const start = textarea.selectionStart + before.length;
  textarea.focus();
  // Unlike setRangeText, execCommand keeps the edit in the undo history.
  document.execCommand('insertText', false, before + selected + after);
  textarea.setSelectionRange(start, start + selected.length);
};

// Markdown ignores emphasis marks that have a space on their inner side.
const wrapSelection = (textarea, mark, placeholder) => {
  const selectedText = getSelectedText(textarea);
  const text = selectedText.trim();
  const [leadingSpace, trailingSpace = ''] = text
    ? selectedText.split(text)
    : [selectedText];
  replaceSelection(textarea, [
    leadingSpace + mark,
    text || placeholder,
    mark + trailingSpace,
  ]);
};

const selectWholeLines = textarea => {
  const {value, selectionStart} = textarea;
  const lastIndex = selectionStart + getSelectedText(textarea).trimEnd().length;
  textarea.setSelectionRange(
    value.slice(0, selectionStart).lastIndexOf('\n') + 1,
    `${value}\n`.indexOf('\n', lastIndex),
  );
};

const toggleLinePrefix = (textarea, prefix) => {
  selectWholeLines(textarea);
  const lines = getSelectedText(textarea).split('\n');
  const changedLines = lines.every(line => line.startsWith(prefix))
    ? lines.map(line => line.slice(prefix.length))
    : lines.map(line => prefix + line);
  replaceSelection(textarea, [changedLines.join('\n')]);
};

/** Inserts `block` after the selection, as a paragraph of its own. */
const insertBlock = (textarea, block) => {
  const {value, selectionEnd} = textarea;
  const textBefore = value.slice(0, selectionEnd).trimEnd();
  const textAfter = value.slice(selectionEnd).trimStart();
  textarea.setSelectionRange(
    textBefore.length,
    value.length - textAfter.length,
  );
  replaceSelection(textarea, [`${textBefore ? '\n\n' : ''}${block}\n\n`]);
};

const insertMedia = (textarea, kind) =>
  pickMedia(textarea, kind, media =>
    insertBlock(textarea, `![](${media.path})`),
  );

const COMMANDS = {
  heading: textarea => toggleLinePrefix(textarea, '## '),
  bold: textarea => wrapSelection(textarea, '**', 'bold text'),
  italic: textarea => wrapSelection(textarea, '*', 'italic text'),
  list: textarea => toggleLinePrefix(textarea, '- '),
  link: textarea =>
    replaceSelection(textarea, [
      `[${getSelectedText(textarea) || 'link text'}](`,
      'https://',
      ')',
    ]),
  image: textarea => insertMedia(textarea, 'image'),
  video: textarea => insertMedia(textarea, 'video'),
  divider: textarea => insertBlock(textarea, '---'),
};

const COMMANDS_BY_SHORTCUT = {
  b: COMMANDS.bold,
  i: COMMANDS.italic,
  k: COMMANDS.link,
};

export const setUpMarkdownEditor = editor => {
  const getTextarea = () => editor.querySelector(':not([hidden]) > textarea');
  for (const button of editor.querySelectorAll('button')) {
    button.addEventListener('click', () =>
      COMMANDS[button.value](getTextarea()),
    );
  }
  editor.addEventListener('keydown', event => {
    const runCommand = COMMANDS_BY_SHORTCUT[getShortcutKey(event)];
    if (runCommand) {
      event.preventDefault();
      runCommand(getTextarea());
    }
  });
};
