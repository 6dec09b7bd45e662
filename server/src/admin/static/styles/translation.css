/* scripts/languageTabs.js sets the view of the active language. */
.record-form:not([data-view='translation']) .when-translating,
.record-form[data-view='translation'] :is(.when-original, .preview),
.record-form:not([data-view='translation'], [data-view='readOnly'])
  .source-pane,
.record-form[data-view='readOnly'] .version-pane,
.outdated-notice:has(:checked) .when-unmarked,
.outdated-notice:not(:has(:checked)) .when-marked {
  display: none;
}

[data-view='translation'] .link-row {
  grid-template-columns: 1fr;
}

.title-row {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 7rem;
  gap: 12px;
}

.outdated-notice {
  min-height: 48px;
  padding: 6px 6px 6px 16px;
}

.outdated-notice:has(:checked) {
  background: var(--secondary-container);
  color: var(--on-secondary-container);
}

.version-pane .pane-header h2 {
  margin-right: auto;
}

.switch {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-left: 16px;
  border-left: var(--border);
  font: var(--label-medium);
}

.switch input {
  width: 48px;
  height: 28px;
  margin: 0;
  border: 2px solid var(--outline);
  border-radius: var(--radius-pill);
  background: radial-gradient(circle, var(--outline) 7.5px, transparent 8px)
    left / 24px no-repeat;
  appearance: none;
  cursor: pointer;
}

.switch input:checked {
  border-color: var(--primary);
  background: radial-gradient(
      circle,
      var(--on-primary) 10.5px,
      transparent 11px
    )
    right / 24px no-repeat var(--primary);
}

/* It mirrors the translation's fields, so that each sits beside its original. */
.source-pane [data-pane-content] {
  flex: 1;
}

.source-pane .pane-header {
  justify-content: start;
}

.source-field:not([data-format='line']),
.source-value {
  flex-grow: 1;
}

.source-value {
  display: flex;
  flex-direction: column;
  min-height: 44px;
  border: var(--border);
  border-radius: var(--radius-md);
}

.source-value > div {
  padding: 10px 14px;
}

.source-value > .prose {
  flex: 1 0 20rem;
  overflow-y: auto;
  contain: size;
  padding: 16px 20px;
}

.source-note {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding-inline: 20px;
  border-bottom: var(--border);
}

@container main (width >= 52rem) {
  [data-view='translation'] .editor-columns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
