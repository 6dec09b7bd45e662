import {setUpAsyncForm} from './asyncForm.js';
import {backUpUnsavedChanges} from './backup.js';
import {setUpDialogLink} from './confirmation.js';
import {
  setUpDropdown,
  setUpImageField,
  setUpLinkList,
  setUpPhotoList,
} from './fields.js';
import {setUpLanguageTabs} from './languageTabs.js';
import {setUpMediaLibrary} from './mediaLibrary.js';
import {closeMenusOnDismissal} from './menus.js';
import {setUpLinkButton, setUpLinkPanel} from './passwordLinks.js';
import {setUpPreview, setUpSourcePane} from './preview.js';
import {setUpPublishLabel} from './publishLabel.js';
import {guardUnsavedChanges, setUpRecordForm} from './recordForm.js';
import {setUpRichText} from './richText/field.js';
import {fillTimeZone, setUpSignInForm} from './session.js';
import {setUpTranslationActions} from './translation.js';
import {setUpXliffExport, setUpXliffImport} from './xliff.js';

const SETUP_BY_SELECTOR = {
  '[data-sign-in]': setUpSignInForm,
  '[data-password-link-form]': fillTimeZone,
  '[data-issue-link]': setUpLinkButton,
  '[data-link-panel]': setUpLinkPanel,
  '[data-async-form]': setUpAsyncForm,
  '[data-record-form]': setUpRecordForm,
  '[data-language-tabs]': setUpLanguageTabs,
  '.version-pane': setUpTranslationActions,
  '[data-rich-text]': setUpRichText,
  '[data-image-field]': setUpImageField,
  '[data-photo-list]': setUpPhotoList,
  '[data-link-list]:has([data-add])': setUpLinkList,
  '[data-dropdown]': setUpDropdown,
  '[data-publish-label]': setUpPublishLabel,
  '[data-preview-url]': setUpPreview,
  '[data-source-url]': setUpSourcePane,
  '[data-media-library]': setUpMediaLibrary,
  '[data-dialog-link]': setUpDialogLink,
  '[data-xliff-export]': setUpXliffExport,
  '[data-xliff-import]': setUpXliffImport,
  '[data-scroll-into-view]': element =>
    element.scrollIntoView({block: 'nearest'}),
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
backUpUnsavedChanges();
