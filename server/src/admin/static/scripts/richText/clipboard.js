import {Fragment, Slice} from 'prosemirror-model';
import {Plugin, Selection} from 'prosemirror-state';
import {isInTable} from 'prosemirror-tables';
import {schema} from 'richText/schema.js';
import {insertBlocks} from './blockCommands.js';
import {canUploadMedia, createUpload, startUploads} from './mediaUploads.js';
import {showNotice} from './notice.js';
import {normalizePastedHtml} from './paste/normalizePastedHtml.js';

const showMissingImages = (view, count) => {
  const [subject, files] =
    count === 1
      ? ['A picture', 'it as a file']
      : [`${count} pictures`, 'them as files'];
  const remedy = canUploadMedia(view)
    ? `Save ${files}, then upload with “Insert image” or by dropping into the text.`
    : 'Translators cannot upload pictures: ask an editor.';
  showNotice(view, `${subject} could not be pasted. ${remedy}`);
};

const insertFiles = (view, files) => {
  if (!canUploadMedia(view)) {
    showMissingImages(view, files.length);
    return;
  }
  const uploads = [...files].map(createUpload);
  const figures = uploads.map(({uploadId}) =>
    schema.node('figure', {uploadId}),
  );
  insertBlocks(figures)(view.state, view.dispatch);
  startUploads(view, uploads);
};

/** A cell holds one line of text, so blocks are joined and figures follow the table. */
const pasteIntoCell = (view, slice) => {
  const texts = [];
  const figures = [];
  slice.content.descendants(node => {
    if (node.isText) {
      texts.push(node);
    } else if (node.type === schema.nodes.figure) {
      figures.push(node);
    } else if (texts.length > 0 && texts.at(-1).text !== ' ') {
      texts.push(schema.text(' '));
    }
  });
  view.dispatch(
    view.state.tr.replaceSelection(new Slice(Fragment.from(texts), 0, 0)),
  );
  if (figures.length > 0) {
    insertBlocks(figures)(view.state, view.dispatch);
  }
};

const hasText = ({content}) => /\S/.test(content.textBetween(0, content.size));

/** Handles what is pasted or dropped: HTML from other programs, and files. */
export const createClipboardPlugin = () => {
  let normalized;

  /** Returns true when it has inserted `files` in place of `slice`. */
  const handleImages = (view, files, slice) => {
    const {uploads = [], missingImageCount = 0} = normalized ?? {};
    normalized = undefined;
    // Beside copied text, Word and Excel offer an image of that text.
    if (files?.length > 0 && !hasText(slice)) {
      insertFiles(view, files);
      return true;
    }
    // ProseMirror inserts the slice when this handler has returned.
    queueMicrotask(() => {
      startUploads(view, uploads);
      if (missingImageCount > 0) {
        showMissingImages(view, missingImageCount);
      }
    });
    return false;
  };

  return new Plugin({
    props: {
      transformPastedHTML: (html, view) => {
        normalized = normalizePastedHtml(html, {
          canUpload: canUploadMedia(view),
        });
        return normalized.html;
      },

      handlePaste: (view, {clipboardData}, slice) => {
        const hasCells = /<t[dh]\b/.test(normalized?.html);
        if (handleImages(view, clipboardData?.files, slice)) {
          return true;
        }
        const isTextInCell = isInTable(view.state) && !hasCells;
        if (isTextInCell) {
          pasteIntoCell(view, slice);
        }
        return isTextInCell;
      },

      handleDrop: (view, {clientX, clientY, dataTransfer}, slice) => {
        if (view.dragging) {
          return false;
        }
        const {tr, doc} = view.state;
        const {pos} = view.posAtCoords({left: clientX, top: clientY});
        view.dispatch(tr.setSelection(Selection.near(doc.resolve(pos))));
        return handleImages(view, dataTransfer.files, slice);
      },
    },
  });
};
