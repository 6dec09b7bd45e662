import {reportRequestErrors, RequestError, selectFromResponse} from './http.js';
import {sendEditorRequest} from './session.js';
import {listenForFiles, uploadMedia} from './uploads.js';

const LIBRARY_CONTENT = '[data-library-content]';

// New files are at the top of the unfiltered first page.
const showNewestFiles = async library => {
  const response = await sendEditorRequest('/admin/media');
  library
    .querySelector(LIBRARY_CONTENT)
    .replaceWith(selectFromResponse(response, LIBRARY_CONTENT));
  history.replaceState(null, '', response.url);
};

const uploadFiles = async (library, files, fileInput) => {
  const failures = [];
  for (const file of files) {
    try {
      await uploadMedia(file, fileInput);
      await showNewestFiles(library);
    } catch (error) {
      failures.push(`${file.name}: ${error.message}`);
    }
  }
  if (failures.length > 0) {
    throw new RequestError(failures.join('\n'));
  }
};

export const setUpMediaLibrary = library =>
  listenForFiles(library, (files, fileInput) =>
    reportRequestErrors(library, () => uploadFiles(library, files, fileInput)),
  );
