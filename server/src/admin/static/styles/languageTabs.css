.language-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 4px;
  padding-bottom: 16px;
  border-bottom: var(--border);
}

.language-bar > .chips {
  flex: 1 1 24rem;
}

.language-bar > .muted {
  line-height: var(--compact-control-size);
}

.language-bar > .icon-button {
  color: var(--on-surface-variant);
}

.language-tabs {
  display: contents;
}

.language-tabs .chip[aria-selected='false']:not(.has-text) {
  border: 1px dashed var(--outline);
  color: var(--on-surface-variant);

  &:not(:hover) {
    background: none;
  }
}

.language-tabs .chip.has-error[aria-selected='false'] {
  border: 1px solid var(--error);
  background: var(--error-container);
  color: var(--on-error-container);
}

.chip.has-text .without-text,
.chip:not(.has-text) .with-text,
.language-bar:not(.expanded) .overflow[aria-selected='false']:not(.has-error) {
  display: none;
}

.language-bar [aria-expanded='true'] .icon {
  rotate: 180deg;
}
