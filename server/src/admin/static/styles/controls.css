.button,
.chip,
.icon-button,
.text-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: var(--compact-control-size);
  border-radius: var(--radius-pill);
  font: var(--label-medium);
  text-decoration: none;
  cursor: pointer;
}

.button {
  gap: 8px;
  min-height: 44px;
  padding: 4px 18px;
  border: 1px solid var(--outline);
  background: var(--surface);
  color: var(--on-surface);
  font: var(--label-large);
  letter-spacing: -0.01em;
}

.button.compact {
  min-height: var(--compact-control-size);
  font: var(--label-medium);
}

.chip {
  padding: 0 14px;
  border: var(--border);
  background: var(--surface);
}

.chip.dashed {
  align-self: start;
  border: 1px dashed var(--outline);
}

.chip-count {
  font-weight: 400;
}

:is(.chip, .text-button) .icon {
  width: 16px;
  height: 16px;
}

.icon-button {
  flex: none;
  width: var(--compact-control-size);
}

.icon-button.outlined {
  min-width: 40px;
  height: 40px;
  border: var(--border);
  background: var(--surface);
}

.icon-button:disabled {
  opacity: 0.4;
  pointer-events: none;
}

.text-button {
  padding: 0 10px;
  color: var(--primary);
}

:is(
  .button,
  .chip,
  .icon-button,
  .text-button,
  .menu-items :is(a, button)
):hover {
  background: var(--surface-variant);
}

:is(.button, .chip, .icon-button, .text-button):active {
  opacity: 0.9;
  scale: 0.98;
}

.button.primary,
.button.danger,
.chip:is([aria-current], [aria-selected='true'], :has(:checked)) {
  --fill: var(--primary);

  border-color: transparent;
  background: var(--fill);
  color: var(--on-primary);

  &:hover {
    background: color-mix(in srgb, var(--fill), var(--on-surface) 25%);
  }
}

.button.danger {
  --fill: var(--error);

  color: var(--on-error);
}

/* A label that looks like a control, with its transparent input on top. */
label:is(.button, .chip) {
  position: relative;
}

label:is(.button, .chip) input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  font-size: 0;
  opacity: 0;
  cursor: pointer;
}

label:is(.button, .chip):has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.menu {
  position: relative;
}

.menu summary::-webkit-details-marker {
  display: none;
}

.menu-items {
  position: absolute;
  z-index: 2;
  top: 100%;
  right: 0;
  width: max-content;
  min-width: 10.5rem;
  padding: 6px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-md);
  background: var(--surface);
  color: var(--on-surface);
}

.menu-items :is(a, button) {
  width: 100%;
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--compact-control-size);
  padding-inline: 10px;
  border-radius: var(--radius-sm);
  font: var(--body-large);
  text-decoration: none;
}

.menu-items hr {
  margin: 6px 10px;
  border: 0;
  border-top: var(--border);
}

.text-button.destructive,
.menu-items .destructive {
  color: var(--error);
}
