// The fields of a content form's languages, which are named like "de.title".

const readFieldDescriptions = form =>
  JSON.parse(form.querySelector('[data-version-fields]').dataset.versionFields);

/** Returns each field's description with its `control`. */
export const listVersionFields = (form, lang) =>
  readFieldDescriptions(form).map(field => ({
    ...field,
    control: form.elements[`${lang}.${field.name}`],
  }));

const isFilled = ({control}) => /\S/.test(control.value);

export const hasText = (form, lang) =>
  listVersionFields(form, lang).some(isFilled);

export const getReadySwitch = lang =>
  document.getElementById(`${lang}.isReady`);

export const getTab = lang => document.getElementById(`tab-${lang}`);

/** The state that a language will have once the form is saved, as far as the page knows. */
export const getLanguageState = (form, lang) => {
  const fields = listVersionFields(form, lang);
  const isComplete = fields
    .filter(field => field.requiredMessage)
    .every(isFilled);
  const isOriginal = lang === form.elements.originalLang.value;
  if (!fields.some(isFilled)) {
    return 'missing';
  }
  if (!isComplete || !(isOriginal || getReadySwitch(lang).checked)) {
    return 'inProgress';
  }
  const isOutdated =
    'outdated' in getTab(lang).dataset &&
    !form.elements[`${lang}.isUpToDate`]?.checked;
  return isOutdated && !isOriginal ? 'outdated' : 'ready';
};
