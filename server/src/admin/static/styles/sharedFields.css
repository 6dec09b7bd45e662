.shared-fields {
  display: flex;
  align-items: center;
  gap: 8px 16px;
  padding: 12px 20px;
  border-radius: var(--radius-lg);
  background: var(--surface-variant);
  font: var(--body-medium);
}

.shared-fields > h2 {
  flex: 0 0 6rem;
  font-size: 1.0625rem;
}

.shared-fields > .field-row {
  flex: 1;
  gap: 8px 16px;
  min-width: 0;
}

.shared-fields > .field-row > .field {
  flex: 0 1 11rem;

  &:has([name='originalLang']) {
    flex-basis: 8.5rem;
  }

  &:has([type='datetime-local']) {
    flex-basis: 13rem;
  }

  &.notification-field {
    flex: 1 1 9rem;
  }
}

.shared-fields .input {
  height: var(--compact-control-size);
  min-height: 0;
  padding-block: 0;
}

.shared-fields .image-field img {
  width: 48px;
  height: 28px;
  margin-left: -3px;
}

.event-end-hint {
  flex: 1 1 20rem;
  align-self: end;
  padding-bottom: 10px;
}

.publication-time {
  position: relative;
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

.dropdown {
  position: relative;
}

.dropdown > summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-right: 2px;
  cursor: pointer;
}

.dropdown > summary::-webkit-details-marker {
  display: none;
}

.dropdown > summary:has(img) {
  padding-left: 3px;
}

.dropdown > summary img {
  width: 28px;
  height: 28px;
  margin-right: 4px;
  border-radius: var(--radius-sm);
  background: var(--packshot-background);
  object-fit: cover;
  vertical-align: middle;
}

.dropdown-content {
  position: absolute;
  z-index: 2;
  top: calc(100% + 4px);
  left: 0;
  width: 25rem;
  padding: 16px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-md);
  background: var(--surface);
}

.dropdown-content:has(.choices) {
  width: 32rem;
}

.choices {
  max-height: 18rem;
  margin: -4px;
  padding: 4px;
  overflow-y: auto;
}

@container main (width < 56rem) {
  .shared-fields {
    flex-direction: column;
    align-items: stretch;
  }

  .shared-fields > h2 {
    flex: none;
  }

  .shared-fields > .field-row > .field {
    flex-grow: 1;
  }

  .shared-fields > .field-row > .field:has(.dropdown[open]) {
    flex-basis: 100%;
  }

  .dropdown .dropdown-content {
    position: static;
    width: auto;
    margin-top: 4px;
  }
}
