import {openDialog, waitForClose} from './dialogs.js';
import {notifyChange} from './recordForm.js';

const STEPS_BY_KEY = {ArrowLeft: -1, ArrowRight: 1};

const listTabs = form => [...form.querySelectorAll('[role="tab"]')];

const listVisibleTabs = form => listTabs(form).filter(tab => tab.offsetParent);

const listControls = (form, lang) => [
  ...form.querySelectorAll(`[data-language="${lang}"] :is(input, textarea)`),
];

const hasText = (form, lang) =>
  listControls(form, lang).some(control => /\S/.test(control.value));

const refreshBar = form => {
  const tabs = listTabs(form);
  for (const tab of tabs) {
    tab.classList.toggle('has-text', hasText(form, tab.value));
  }
  const filledCount = form.querySelectorAll('.has-text').length;
  form.querySelector('[data-language-count]').textContent =
    `${filledCount} of ${tabs.length} languages`;
  form.querySelector('[data-remove-language]').disabled = !hasText(
    form,
    form.elements.activeLang.value,
  );

  const hiddenCount = tabs.length - listVisibleTabs(form).length;
  form.querySelector('[aria-expanded] span').textContent =
    hiddenCount > 0 ? `${hiddenCount} more` : 'Show fewer';
};

const activateLanguage = (form, lang) => {
  form.elements.activeLang.value = lang;
  for (const tab of listTabs(form)) {
    tab.setAttribute('aria-selected', tab.value === lang);
    tab.tabIndex = tab.value === lang ? 0 : -1;
  }
  for (const container of form.querySelectorAll('[data-language]')) {
    container.hidden = container.dataset.language !== lang;
  }
  form
    .querySelector('[role="tabpanel"]')
    .setAttribute('aria-labelledby', `tab-${lang}`);
  refreshBar(form);
  form.dispatchEvent(new Event('tabchange'));
};

const moveToAdjacentTab = (tab, step) => {
  const tabs = listVisibleTabs(tab.form);
  const nextTab = tabs.at((tabs.indexOf(tab) + step) % tabs.length);
  activateLanguage(tab.form, nextTab.value);
  nextTab.focus();
};

const removeActiveLanguage = async (form, confirmationTemplate) => {
  const dialog = openDialog(confirmationTemplate.content.cloneNode(true));
  if ((await waitForClose(dialog)) === 'confirmed') {
    for (const control of listControls(form, form.elements.activeLang.value)) {
      control.value = '';
    }
    notifyChange(form);
  }
};

export const setUpLanguageTabs = bar => {
  const form = bar.closest('form');
  for (const tab of listTabs(form)) {
    tab.addEventListener('click', () => activateLanguage(form, tab.value));
    tab.addEventListener('keydown', ({key}) => {
      if (STEPS_BY_KEY[key]) {
        moveToAdjacentTab(tab, STEPS_BY_KEY[key]);
      }
    });
  }

  const expandButton = bar.querySelector('[aria-expanded]');
  expandButton.addEventListener('click', () => {
    expandButton.setAttribute(
      'aria-expanded',
      bar.classList.toggle('expanded'),
    );
    refreshBar(form);
  });
  bar
    .querySelector('[data-remove-language]')
    .addEventListener('click', () =>
      removeActiveLanguage(form, bar.querySelector('template')),
    );

  form.addEventListener('input', () => refreshBar(form));
  activateLanguage(form, form.elements.activeLang.value);
};

/** Choosing a testimonial's original language opens and relabels that tab. */
export const setUpOriginalLanguage = select =>
  select.addEventListener('change', () => {
    for (const container of select.form.querySelectorAll('[data-language]')) {
      container.querySelector('label').textContent =
        container.dataset.language === select.value
          ? 'Original text'
          : 'Translation';
    }
    activateLanguage(select.form, select.value);
  });
