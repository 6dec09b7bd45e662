.record-form {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
}

form[inert] .actions {
  opacity: 0.5;
}

[data-record-form='saved'] .when-unsaved,
[data-record-form='unsaved'] .when-saved {
  display: none;
}

.editor-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.editor-header .actions {
  position: relative;
  margin-left: auto;
}

.editor-header .menu {
  position: static;
}

.editor-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 390px;
  gap: 24px;
}

.record-form .editor-columns {
  flex: 1;
}

.publication-time {
  position: relative;
}

.stack > .publication-time {
  max-width: 18rem;
}

/* The time zone sits at the end of the label's line. */
.select.compact {
  position: absolute;
  top: -3px;
  right: 0;
  max-width: calc(100% - 5rem);
  color: var(--primary);
  font: 600 var(--body-small);
}

.select.compact select {
  min-height: 24px;
  padding-right: 20px;
  border: 0;
  background: none;
  text-align-last: right;
}

.select.compact .icon {
  right: 0;
}

.markdown-editor {
  display: flex;
  flex: 1;
  flex-direction: column;
  margin-top: 4px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-md);
  background: var(--surface);
  outline-offset: -1px;
}

.markdown-editor:has(textarea:focus) {
  outline: 2px solid var(--primary);
}

.markdown-editor:has(:not([hidden]) > [aria-invalid]) {
  outline: 2px solid var(--error);
}

.markdown-toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  min-height: 44px;
  padding-inline: 6px 14px;
  border-bottom: var(--border);
}

.markdown-toolbar small {
  margin-left: auto;
}

.markdown-source {
  flex: 1;
}

.markdown-source textarea {
  flex: 1;
  min-height: 16rem;
  padding: 14px;
  border: 0;
  outline: 0;
  background: none;
  font: 0.8125rem / 1.54 var(--monospace);
  resize: none;
}

.markdown-source .field-error {
  padding: 0 14px 12px;
}

.link-row {
  display: grid;
  grid-template-columns: 2fr 3fr auto;
  align-items: start;
  gap: 8px;
}

.link-row:last-child {
  margin-bottom: 8px;
}

.link-row .icon-button {
  margin-top: 1.6rem;
}

.notify-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 16px;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--compact-control-size);
}

.checkbox input {
  width: 18px;
  height: 18px;
  margin: 2px;
  accent-color: var(--primary);
}

@container main (width < 52rem) {
  .editor-columns {
    grid-template-columns: minmax(0, 1fr);
  }

  .markdown-source textarea {
    min-height: 24rem;
  }
}

@container main (width < 30rem) {
  .markdown-toolbar {
    padding-inline: 2px;
  }

  .markdown-toolbar small {
    display: none;
  }
}
