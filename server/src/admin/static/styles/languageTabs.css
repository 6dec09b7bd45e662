.language-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 4px;
}

.language-bar > .chips {
  flex: 1 1 24rem;
}

.language-bar > .muted {
  line-height: var(--compact-control-size);
}

.language-tabs {
  display: contents;
}

.language-tabs .chip {
  padding-inline: 12px;
}

.language-tabs
  .chip:is(
    [aria-selected='true'],
    [data-state='outdated'],
    [data-state='error']
  )
  small {
  color: inherit;
}

.language-tabs [aria-selected='false'] {
  &[data-state='missing'] {
    border: 1px dashed var(--outline);
    color: var(--on-surface-variant);
  }

  &[data-state='missing']:not(:hover) {
    background: none;
  }

  &[data-state='outdated'] {
    border-color: transparent;
    background: var(--tertiary-container);
    color: var(--on-tertiary-container);
  }

  &[data-state='error'] {
    border-color: var(--error);
    background: var(--error-container);
    color: var(--on-error-container);
  }
}

.language-bar:not(.expanded)
  .overflow[aria-selected='false']:not(
    [data-state='error'],
    [data-state='original']
  ) {
  display: none;
}

/* A selected tab from the overflow takes the position of the last regular one. */
.language-bar:not(.expanded):has(.overflow[aria-selected='true'])
  .chip:not(.overflow, [data-state='error']):has(+ .overflow) {
  display: none;
}

.language-bar [aria-expanded='true'] .icon {
  rotate: 180deg;
}
