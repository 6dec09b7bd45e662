import {createResponseError, RequestError} from './http.js';
import {sendEditorRequest} from './session.js';
import {showUploadProgress} from './uploadProgress.js';

export class UploadCancelledError extends RequestError {
  message = 'The upload was cancelled.';
}

// A browser reports a file that changed after it was chosen as a network error.
const checkFileIsReadable = file =>
  file
    .slice(0, 1)
    .arrayBuffer()
    .catch(() => {
      throw new RequestError(
        'This file was changed, moved or deleted after you chose it. Choose it again.',
      );
    });

/**
 * Sends `formData` with its field "file". The progress and Cancel appear in the
 * dialog or page around `element`, which may limit the size with `data-max-megabytes`.
 */
export const sendUpload = async (url, formData, element) => {
  const file = formData.get('file');
  const {maxMegabytes = Infinity} = element.dataset;
  if (file.size > maxMegabytes * 1024 * 1024) {
    throw new RequestError(
      `This file is larger than the limit of ${maxMegabytes} MB.`,
    );
  }

  const controller = new AbortController();
  const {setProgress, removeIndicator} = showUploadProgress(element, {
    fileName: file.name,
    onCancel: () => controller.abort(new UploadCancelledError()),
  });
  try {
    return await sendEditorRequest(url, {
      body: formData,
      onProgress: setProgress,
      signal: controller.signal,
    });
  } catch (error) {
    await checkFileIsReadable(file);
    throw error;
  } finally {
    removeIndicator();
  }
};

/** Adds `file` to the media library, and resolves with its entry. */
export const uploadMedia = async (file, element) => {
  const formData = new FormData();
  formData.append('file', file);
  const response = await sendUpload('/admin/media', formData, element);
  if (response.status !== 201) {
    throw createResponseError(response);
  }
  return JSON.parse(response.text);
};

/**
 * Calls `handleFiles` with the files that are chosen in or dropped on
 * `container`. A call starts when the previous one has finished.
 */
export const listenForFiles = (container, handleFiles) => {
  let queue = Promise.resolve();
  const enqueueFiles = fileList => {
    const files = [...fileList];
    const fileInput = container.querySelector('[type="file"]');
    // Choosing the same file again must fire another change event.
    fileInput.value = '';
    if (files.length > 0) {
      queue = queue.then(() => handleFiles(files, fileInput));
    }
  };

  container.addEventListener('change', ({target}) =>
    enqueueFiles(target.files ?? []),
  );
  container.addEventListener('dragover', event => {
    event.preventDefault();
    container.classList.add('drop-target');
  });
  container.addEventListener('dragleave', () =>
    container.classList.remove('drop-target'),
  );
  container.addEventListener('drop', event => {
    event.preventDefault();
    container.classList.remove('drop-target');
    enqueueFiles(event.dataTransfer.files);
  });
};
