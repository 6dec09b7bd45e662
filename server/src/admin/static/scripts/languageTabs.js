import {getLanguageState, getTab} from './versionFields.js';

const STEPS_BY_KEY = {ArrowLeft: -1, ArrowRight: 1};

const listTabs = form => [...form.querySelectorAll('[role="tab"]')];

const listVisibleTabs = form => listTabs(form).filter(tab => tab.offsetParent);

const showTabState = (tab, state) => {
  if (tab.dataset.state !== state) {
    const template = tab.form.querySelector(`[data-state-template="${state}"]`);
    const [icon, label] = template.content.cloneNode(true).children;
    tab.dataset.state = state;
    tab.firstElementChild.replaceWith(icon);
    tab.lastElementChild.replaceWith(label);
  }
};

const getDisplayedState = tab => {
  if ('hasError' in tab.dataset) {
    return 'error';
  }
  return tab.value === tab.form.elements.originalLang.value
    ? 'original'
    : getLanguageState(tab.form, tab.value);
};

const refreshBar = form => {
  const tabs = listTabs(form);
  tabs.forEach(tab => showTabState(tab, getDisplayedState(tab)));

  const audience = [...form.querySelectorAll('[name="audience"]:checked')];
  const states = (audience.length > 0 ? audience : tabs).map(({value}) =>
    getLanguageState(form, value),
  );
  const readyCount = states.filter(state => state === 'ready').length;
  form.querySelector('[data-language-count]').textContent =
    `${readyCount} of ${states.length} ready`;

  const hiddenCount = tabs.length - listVisibleTabs(form).length;
  form.querySelector('.language-bar [aria-expanded] span').textContent =
    hiddenCount > 0 ? `${hiddenCount} more` : 'Show fewer';
};

/** The styles choose the panes by this value. */
const getView = (form, lang) => {
  if ('readOnly' in getTab(lang).dataset) {
    return 'readOnly';
  }
  return lang === form.elements.originalLang.value ? 'original' : 'translation';
};

const activateLanguage = (form, lang) => {
  form.elements.activeLang.value = lang;
  form.dataset.view = getView(form, lang);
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

  const {activeLang, originalLang} = form.elements;
  originalLang.addEventListener('change', () =>
    activateLanguage(form, originalLang.value),
  );
  // "Edit" beside a claim closes the confirmation with that claim's language.
  form.addEventListener('decline', ({detail: lang}) =>
    activateLanguage(form, lang || activeLang.value),
  );
  // The browser can point to a half-entered date only while it is displayed.
  for (const input of form.querySelectorAll('.when-original input')) {
    input.addEventListener('invalid', () =>
      activateLanguage(form, originalLang.value),
    );
  }
  form.addEventListener('input', () => refreshBar(form));
  activateLanguage(form, activeLang.value);
};
