import {reportRequestErrors, RequestError, selectFromResponse} from './http.js';
import {sendEditorRequest} from './session.js';
import {listenForFiles, UploadCancelledError, uploadMedia} from './uploads.js';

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
  for (const [index, file] of files.entries()) {
    try {
      await uploadMedia(file, fileInput);
      await showNewestFiles(library);
    } catch (error) {
      if (error instanceof UploadCancelledError) {
        const names = files.slice(index).map(({name}) => name);
        failures.push(`${names.join(', ')}: ${error.message}`);
        break;
      }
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
