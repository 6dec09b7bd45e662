.rich-text {
  flex: 1;
}

.rich-text-box {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 24rem;
  border: 1px solid var(--outline);
  border-radius: var(--radius-md);
  background: var(--surface);
  outline-offset: -1px;
  container: rich-text / inline-size;
}

.rich-text-box:has(.ProseMirror-focused) {
  outline: 2px solid var(--primary);
}

.rich-text-box:has([aria-invalid]) {
  outline: 2px solid var(--error);
}

.rich-text-toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  min-height: 44px;
  padding: 3px 6px;
  border-bottom: var(--border);
}

.rich-text-toolbar .icon-button.active {
  background: var(--primary-container);
  color: var(--on-primary-container);
}

.rich-text-toolbar [aria-disabled='true'] {
  opacity: 0.4;
  cursor: default;
}

.rich-text-toolbar [value='undo'] {
  margin-left: auto;
}

.toolbar-separator {
  height: 20px;
  margin-inline: 4px;
  border-left: var(--border);
}

.rich-text-notice:not(:empty) {
  padding: 10px 20px;
  font: var(--body-medium);
}

/* The text scrolls inside the height that the page has left for it. */
.rich-text-content {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  overflow-y: auto;
  contain: size;
}

.rich-text .ProseMirror {
  padding: 16px 20px 56px;
  outline: 0;
}

.rich-text .ProseMirror.empty::before {
  content: attr(aria-placeholder);
  position: absolute;
  color: var(--on-surface-variant);
  pointer-events: none;
}

.rich-text .ProseMirror-gapcursor::after {
  border-color: currentcolor;
}

.rich-text .ProseMirror-selectednode,
.media-view.selected .media-frame {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.rich-text .prose td p {
  margin: 0;
}

.rich-text tr:first-child {
  background: var(--background);
  font-weight: 600;
}

.rich-text .selectedCell {
  background: var(--primary-container);
}

.floating-actions {
  position: absolute;
  z-index: 1;
  display: flex;
  padding-inline: 4px;
  border-radius: 22px;
  background: var(--surface);
}

.table-actions {
  inset: auto 8px 8px;
  flex-wrap: wrap;
  justify-content: center;
  width: fit-content;
  margin-inline: auto;
  border: 1px solid var(--outline);
}

.media-view {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 12px;
  margin-bottom: 12px;
  font: var(--body-medium);
  white-space: normal;
}

.media-frame {
  display: grid;
  place-items: center;
  height: 180px;
  overflow: hidden;
  border-radius: var(--radius-lg);
  background: var(--surface-variant);
  color: var(--on-surface-variant);
  cursor: pointer;
}

.media-frame :is(img, video) {
  width: 100%;
  height: 180px;
  object-fit: cover;
}

.media-play {
  position: absolute;
  top: 68px;
  left: calc(50% - 22px);
  padding: 12px;
  border-radius: 50%;
  background: var(--surface);
  pointer-events: none;
}

.media-view .floating-actions {
  inset: 10px 10px auto auto;
}

.media-view:not(.selected) .floating-actions,
.media-view:not(:has(video)) .media-play,
.media-view.uploading [data-replace] {
  display: none;
}

.media-caption {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--compact-control-size);
  padding-inline: 14px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-md);
  outline-offset: -1px;
}

.media-caption:focus-within {
  outline: 2px solid var(--primary);
}

.media-caption input {
  flex: 1;
  min-width: 0;
  min-height: 24px;
  padding: 0;
  border: 0;
  outline: 0;
  background: none;
  caret-color: currentcolor;
}

/* ProseMirror hides the caret and the selection while a photo is selected. */
.media-view .media-caption input:focus::selection {
  background: var(--primary-container);
}

.remove-link {
  order: -1;
  margin-right: auto;
  color: var(--error);
}

@container rich-text (width < 32rem) {
  .rich-text-toolbar [value='redo'] {
    display: none;
  }
}

@container rich-text (width < 26rem) {
  .table-actions .text-button {
    gap: 0;
    padding-inline: 3px;
    font-size: 0.75rem;
  }
}
