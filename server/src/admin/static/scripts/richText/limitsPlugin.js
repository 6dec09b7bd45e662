import {Plugin} from 'prosemirror-state';
import {createMarkdownParser} from 'richText/dialect.js';
import {BodyLimitError, enforceLimits} from 'richText/limits.js';
import {getField, showNotice} from './notice.js';

const DEBOUNCE_DELAY_MS = 500;

// The limits concern blocks alone.
const parser = createMarkdownParser()
  .use(enforceLimits)
  .disable(['inline', 'linkify']);

const checkLimits = view => {
  try {
    parser.parse(getField(view).querySelector('textarea').value, {});
  } catch (error) {
    if (!(error instanceof BodyLimitError)) {
      throw error;
    }
    showNotice(view, error.message);
  }
};

/** Names a limit when an edit passes it, before the server rejects the save. */
export const limitsPlugin = new Plugin({
  view: () => {
    let timer;
    return {
      update: (view, previousState) => {
        if (view.state.doc !== previousState.doc) {
          clearTimeout(timer);
          timer = setTimeout(checkLimits, DEBOUNCE_DELAY_MS, view);
        }
      },
      destroy: () => clearTimeout(timer),
    };
  },
});
