.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}

.field-row {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.field-row > * {
  flex: 1 1 8rem;
}

.field-row > .field {
  flex-basis: 14rem;
}

.label {
  font: var(--label-medium);
}

legend.label {
  margin-bottom: 6px;
}

.input {
  width: 100%;
  min-height: 44px;
  padding: 9px 14px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-md);
  background: var(--surface);
  outline-offset: -1px;
}

textarea.input {
  resize: vertical;
}

.input[type='file'] {
  padding: 24px 16px;
  border-style: dashed;
  cursor: pointer;
}

.input::file-selector-button {
  min-height: var(--compact-control-size);
  margin-right: 12px;
  padding-inline: 16px;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--primary-container);
  color: var(--on-primary-container);
  font: var(--label-medium);
  cursor: pointer;
}

/* Scrolling to it also reveals the error below it. */
[aria-invalid] {
  scroll-margin-bottom: 4rem;
}

.input:is([aria-invalid], :has([aria-invalid])) {
  outline: 2px solid var(--error);
}

.hint {
  color: var(--on-surface-variant);
  font: var(--body-small);
}

.field-error {
  display: flex;
  gap: 6px;
  color: var(--error);
  font: var(--body-medium);
  overflow-wrap: anywhere;
}

.field-error .icon {
  width: 16px;
  height: 18px;
}

.select,
.search {
  position: relative;
  display: flex;
  align-items: center;
}

:is(.select, .search) .icon {
  position: absolute;
  width: 18px;
  pointer-events: none;
}

:is(.select, .search) .icon:first-child {
  left: 14px;
}

.select .icon:last-child {
  right: 14px;
}

.select select {
  width: 100%;
  padding-right: 36px;
  appearance: none;
  text-overflow: ellipsis;
  cursor: pointer;
}

.image-field {
  display: flex;
  align-items: center;
  padding: 0 2px 0 6px;
}

.image-field img {
  width: 56px;
  height: 32px;
  margin-right: auto;
  border-radius: var(--radius-sm);
  object-fit: cover;
}

.image-field .icon-button {
  color: var(--on-surface-variant);
}

.image-field:has([value='']) :is(img, .with-image),
.image-field:not(:has([value=''])) .without-image {
  display: none;
}

.product-form .image-field img {
  width: 140px;
  height: 140px;
  margin-block: 6px;
  background: var(--packshot-background);
  object-fit: contain;
}

/* iOS zooms in on a focused field whose text is smaller. */
@media (pointer: coarse) {
  .input,
  .search input {
    font-size: 1rem;
  }
}
