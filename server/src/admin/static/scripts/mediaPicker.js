import {DIALOG_CONTENT, openDialog} from './dialogs.js';
import {
  encodeForm,
  reportRequestErrors,
  RequestError,
  selectFromResponse,
} from './http.js';
import {sendEditorRequest} from './session.js';
import {listenForFiles, uploadMedia} from './uploads.js';

const PICKER_URL = '/admin/media/picker';

const loadContent = async url =>
  selectFromResponse(await sendEditorRequest(url), DIALOG_CONTENT);

const setUpPicker = (dialog, kind, onSelect) => {
  const selectMedia = media => {
    // The editor may have closed the dialog during an upload.
    if (dialog.open) {
      dialog.close();
      onSelect(media);
    }
  };
  const navigateTo = url =>
    reportRequestErrors(dialog, async () => {
      dialog.replaceChildren(await loadContent(url));
      dialog.querySelector('[type="search"]').select();
    });

  dialog.addEventListener('click', event => {
    const tile = event.target.closest('[data-media]');
    const link = event.target.closest('a');
    if (tile) {
      selectMedia(JSON.parse(tile.dataset.media));
    } else if (link) {
      event.preventDefault();
      navigateTo(link.href);
    }
  });
  dialog.addEventListener('submit', event => {
    event.preventDefault();
    navigateTo(`${PICKER_URL}?${encodeForm(event.target)}`);
  });
  listenForFiles(dialog, ([file], fileInput) =>
    reportRequestErrors(dialog, async () => {
      const media = await uploadMedia(file, fileInput);
      if (media.kind !== kind) {
        throw new RequestError(
          `The ${media.kind} is now in the library, but only ${kind}s can be used here.`,
        );
      }
      selectMedia(media);
    }),
  );
};

/**
 * Lets the editor choose or upload a file, and calls `onSelect` with its entry.
 *
 * @param {Element} opener
 * @param {'image' | 'video'} kind
 */
export const pickMedia = (opener, kind, onSelect) =>
  reportRequestErrors(opener, async () => {
    const content = await loadContent(`${PICKER_URL}?kind=${kind}`);
    // A double click asks twice.
    if (!document.querySelector('.media-picker')) {
      setUpPicker(openDialog(content), kind, onSelect);
    }
  });
