import {createResponseError, RequestError} from './http.js';
import {sendEditorRequest} from './session.js';

/**
 * Sends `formData`, whose field "file" is within the limit of `fileInput`, and
 * shows the progress in the dialog or page around that input.
 */
export const sendUpload = async (url, formData, fileInput) => {
  const file = formData.get('file');
  const {maxMegabytes} = fileInput.dataset;
  if (file.size > maxMegabytes * 1024 * 1024) {
    throw new RequestError(
      `This file is larger than the limit of ${maxMegabytes} MB.`,
    );
  }

  const indicator = fileInput
    .closest('dialog, main')
    .querySelector('[data-upload-progress]');
  const [label, progressBar] = indicator.children;
  const onProgress = fraction => {
    progressBar.value = fraction;
    if (fraction === 1) {
      label.textContent = `Processing ${file.name}… Keep this page open.`;
      progressBar.removeAttribute('value');
    }
  };

  label.textContent = `Uploading ${file.name}…`;
  onProgress(0);
  indicator.hidden = false;
  try {
    return await sendEditorRequest(url, {body: formData, onProgress});
  } finally {
    indicator.hidden = true;
  }
};

/** Adds `file` to the media library, and resolves with its entry. */
export const uploadMedia = async (file, fileInput) => {
  const formData = new FormData();
  formData.append('file', file);
  const response = await sendUpload('/admin/media', formData, fileInput);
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
