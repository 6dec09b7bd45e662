import {reportRequestErrors, RequestError} from '../http.js';

// Once loaded, an editor is created synchronously, so that a page that saving
// has replaced can return the focus to it.
let editorModule;

const loadEditorModule = () =>
  import('./createEditor.js').catch(cause => {
    throw new RequestError(
      'The text editor could not be loaded. Check your connection, then reload the page.',
      {cause},
    );
  });

const isDisplayed = element => element.offsetParent !== null;

const waitUntilDisplayed = element =>
  new Promise(resolve => {
    const observer = new ResizeObserver(() => {
      if (isDisplayed(element)) {
        observer.disconnect();
        resolve();
      }
    });
    observer.observe(element);
  });

/** Creates the editor of macros/richText.njk when its language is first shown. */
export const setUpRichText = async field => {
  if (!isDisplayed(field)) {
    await waitUntilDisplayed(field);
  }
  if (!editorModule) {
    await reportRequestErrors(field, async () => {
      editorModule = await loadEditorModule();
    });
  }
  editorModule?.createEditor(field);
};
