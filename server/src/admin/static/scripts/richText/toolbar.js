import {Plugin} from 'prosemirror-state';
import {isInTable} from 'prosemirror-tables';
import {ACTIONS} from './actions.js';
import {getField} from './notice.js';

const listVisibleButtons = toolbar =>
  [...toolbar.querySelectorAll('button')].filter(button => button.offsetParent);

export const focusToolbar = (state, dispatch, view) => {
  getField(view).querySelector('[role="toolbar"] button').focus();
  return true;
};

/** The toolbar is one tab stop, and arrow keys move within it. */
const moveFocus = (toolbar, event) => {
  const buttons = listVisibleButtons(toolbar);
  const index = buttons.indexOf(event.target);
  const nextIndex = {
    ArrowLeft: index - 1,
    ArrowRight: index + 1,
    Home: 0,
    End: -1,
  }[event.key];
  if (nextIndex !== undefined) {
    event.preventDefault();
    buttons.at(nextIndex % buttons.length).focus();
  }
};

const updateButtons = (toolbar, {state, editable}) => {
  toolbar.querySelector('[data-table-actions]').hidden =
    !editable || !isInTable(state);
  for (const button of toolbar.querySelectorAll('button')) {
    const action = ACTIONS[button.value];
    const isActive = Boolean(action.isActive?.(state));
    button.classList.toggle('active', isActive);
    button.setAttribute('aria-disabled', !editable || !action.run(state));
    if (button.hasAttribute('aria-pressed')) {
      button.setAttribute('aria-pressed', isActive);
    }
  }
};

export const createToolbarPlugin = toolbar =>
  new Plugin({
    view: view => {
      // The text keeps its focus and selection.
      toolbar.addEventListener('mousedown', event => event.preventDefault());
      toolbar.addEventListener('click', ({target}) => {
        const button = target.closest('[aria-disabled="false"]');
        if (button) {
          view.focus();
          ACTIONS[button.value].run(view.state, view.dispatch, view);
        }
      });
      toolbar.addEventListener('keydown', event =>
        event.key === 'Escape' ? view.focus() : moveFocus(toolbar, event),
      );
      updateButtons(toolbar, view);
      return {update: () => updateButtons(toolbar, view)};
    },
  });
