import sortBy from 'lodash-es/sortBy.js';
import {canEditLanguage} from '../access/roles.js';
import {hasErrors} from '../forms/formValues.js';
import {LANGUAGE_OPTIONS} from '../languages.js';
import {isOutdated} from './versions.js';

const VISIBLE_TAB_COUNT = 5;

/**
 * Lists the tabs: the original, then the editor's languages, those with text
 * first. A language with an error becomes the active one. The browser derives
 * each tab's state from the fields as they are typed.
 */
export const buildLanguageTabs = ({form, versions, stored, editor}) => {
  const {originalLang, audience = []} = form.values;
  const tabs = sortBy(
    LANGUAGE_OPTIONS.map(({value: lang}) => ({
      lang,
      isEditable: canEditLanguage(editor, lang),
      isOutdated: Boolean(stored) && isOutdated(stored, lang),
      hasText: Object.values(versions[lang]?.fields ?? {}).some(Boolean),
      hasError: Object.entries(form.errors).some(
        ([name, message]) => message && name.startsWith(`${lang}.`),
      ),
    })),
    tab => tab.lang !== originalLang,
    tab => !tab.isEditable,
    tab => !tab.hasText,
    tab => !audience.includes(tab.lang),
  );
  const requestedTab =
    tabs.find(({lang}) => lang === form.controls.activeLang) ??
    tabs.find(({isEditable}) => isEditable) ??
    tabs[0];
  // Some shared fields are shown only beside the original.
  const activeTab =
    [requestedTab, ...tabs].find(({hasError}) => hasError) ??
    (hasErrors(form.errors) ? tabs[0] : requestedTab);
  return {
    activeLang: activeTab.lang,
    tabs: tabs.map((tab, index) => ({
      ...tab,
      isOverflow: index >= VISIBLE_TAB_COUNT,
    })),
  };
};
