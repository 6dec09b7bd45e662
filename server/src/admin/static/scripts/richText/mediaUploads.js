import {reportRequestErrors, RequestError} from '../http.js';
import {uploadMedia} from '../uploads.js';
import {getField} from './notice.js';

let uploadCount = 0;
let queue = Promise.resolve();

export const canUploadMedia = view => 'canUpload' in getField(view).dataset;

/** @returns {{uploadId: string, file: File}} A figure with that ID stands for the file. */
export const createUpload = file => ({uploadId: `${++uploadCount}`, file});

const listPlaceholders = doc => {
  const placeholders = [];
  doc.descendants(({attrs: {uploadId}}, position) => {
    if (uploadId) {
      placeholders.push({uploadId, position});
    }
  });
  return placeholders;
};

/** Gives the placeholder its `path`, or removes it when there is none. */
const resolvePlaceholder = (view, uploadId, path) => {
  const {tr, doc} = view.state;
  const placeholder = listPlaceholders(doc).find(
    candidate => candidate.uploadId === uploadId,
  );
  if (!placeholder) {
    return;
  }
  const {position} = placeholder;
  if (path) {
    tr.setNodeAttribute(position, 'src', path).setNodeAttribute(
      position,
      'uploadId',
      null,
    );
  } else {
    tr.delete(position, position + 1);
  }
  view.dispatch(tr.setMeta('addToHistory', false));
};

const uploadFiles = async (view, uploads) => {
  const failures = [];
  for (const {uploadId, file} of uploads) {
    const media = await uploadMedia(file, getField(view)).catch(error => {
      if (!(error instanceof RequestError)) {
        throw error;
      }
      failures.push(`${file.name}: ${error.message}`);
    });
    resolvePlaceholder(view, uploadId, media?.path);
  }
  if (failures.length > 0) {
    throw new RequestError(failures.join('\n'));
  }
};

/** Uploads one file at a time, while the editor goes on writing. */
export const startUploads = (view, uploads) => {
  if (uploads.length > 0) {
    queue = queue.then(() =>
      reportRequestErrors(view.dom, () => uploadFiles(view, uploads)),
    );
  }
};

// Saving replaces the page, which would lose the placeholders.
export const blockSavingDuringUploads = (view, form) =>
  form.addEventListener(
    'submit',
    event => {
      if (listPlaceholders(view.state.doc).length > 0) {
        event.preventDefault();
        event.stopImmediatePropagation();
        reportRequestErrors(form, () => {
          throw new RequestError(
            'Not saved yet: a photo or video is still uploading. Save again when it appears in the text.',
          );
        });
      }
    },
    {capture: true},
  );
