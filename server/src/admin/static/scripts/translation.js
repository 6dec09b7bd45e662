import {openDialog, waitForClose} from './dialogs.js';
import {notifyChange} from './recordForm.js';
import {
  getReadySwitch,
  getTab,
  hasText,
  listVersionFields,
} from './versionFields.js';

const askQuestion = async (form, name) => {
  const template = form.querySelector(`[data-question="${name}"]`);
  const dialog = openDialog(template.content.cloneNode(true));
  return (await waitForClose(dialog)) === 'confirmed';
};

/** Sets the active language's fields, after `question` if that discards any text. */
const replaceTranslation = async (form, {question, values, isReady}) => {
  const lang = form.elements.activeLang.value;
  if (hasText(form, lang) && !(await askQuestion(form, question))) {
    return;
  }
  listVersionFields(form, lang).forEach(({control}, index) => {
    control.value = values[index] ?? '';
    control.dispatchEvent(new Event('change'));
  });
  getReadySwitch(lang).checked = isReady;
  notifyChange(form);
};

/** The buttons that copy the original into a translation and remove one. */
export const setUpTranslationActions = pane => {
  const form = pane.closest('form');
  const {originalLang} = form.elements;

  pane.addEventListener('click', ({target}) => {
    if (target.closest('[data-copy-original]')) {
      const fields = listVersionFields(form, originalLang.value);
      const values = fields.map(({control}) => control.value);
      replaceTranslation(form, {question: 'copy', values, isReady: false});
    } else if (target.closest('[data-remove-language]')) {
      replaceTranslation(form, {question: 'remove', values: [], isReady: true});
    }
  });

  const updateLabels = () => {
    const {textContent} = getTab(originalLang.value).querySelector('span');
    for (const label of pane.querySelectorAll('[data-original-name]')) {
      label.textContent = textContent;
    }
    for (const label of pane.querySelectorAll('[data-text-label]')) {
      const isOriginal = label.dataset.textLabel === originalLang.value;
      label.textContent = isOriginal ? 'Original text' : 'Translation';
    }
  };
  originalLang.addEventListener('change', updateLabels);
  updateLabels();
};
