import {setUpAsyncForm} from './asyncForm.js';
import {setUpDialogLink} from './confirmation.js';
import {setUpEntryList, setUpImageField} from './fields.js';
import {setUpLanguageTabs, setUpOriginalLanguage} from './languageTabs.js';
import {setUpMarkdownEditor} from './markdownEditor.js';
import {setUpMediaLibrary} from './mediaLibrary.js';
import {closeMenusOnDismissal} from './menus.js';
import {setUpPreview} from './preview.js';
import {setUpPublishLabel} from './publishLabel.js';
import {guardUnsavedChanges, setUpRecordForm} from './recordForm.js';
import {setUpSignInForm} from './session.js';

const SETUP_BY_SELECTOR = {
  '[data-sign-in]': setUpSignInForm,
  '[data-async-form]': setUpAsyncForm,
  '[data-record-form]': setUpRecordForm,
  '[data-language-tabs]': setUpLanguageTabs,
  '[name="originalLang"]': setUpOriginalLanguage,
  '[data-markdown-editor]': setUpMarkdownEditor,
  '[data-image-field]': setUpImageField,
  '[data-entry-list]': setUpEntryList,
  '[data-publish-label]': setUpPublishLabel,
  '[data-preview-url]': setUpPreview,
  '[data-media-library]': setUpMediaLibrary,
  '[data-dialog-link]': setUpDialogLink,
  '[data-submit-on-change]': select =>
    select.addEventListener('change', () => select.form.requestSubmit()),
};

const setUpPage = () => {
  for (const [selector, setUpElement] of Object.entries(SETUP_BY_SELECTOR)) {
    document.querySelectorAll(selector).forEach(setUpElement);
  }
};

setUpPage();
document.addEventListener('pagereplace', setUpPage);
closeMenusOnDismissal();
guardUnsavedChanges();
