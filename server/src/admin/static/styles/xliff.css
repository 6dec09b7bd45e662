.translations-menu[open] summary {
  background: var(--surface-variant);
}

.translations-menu[open] summary .icon {
  rotate: 180deg;
}

.translations-menu a {
  white-space: nowrap;
}

@container main (width >= 40rem) {
  .editor-header .translations-menu {
    position: relative;
  }
}

dialog:has(.xliff-export) {
  width: 42rem;
}

.export-choices {
  padding-top: 6px;
  border-top: var(--border);
  columns: 11rem;
}

.xliff-header .truncate {
  flex: 1 1 0;
}

.xliff-drop-zone {
  flex: 1;
  border: 1px dashed var(--outline);
}

.xliff-summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
  padding: 16px 20px;
  border-radius: var(--radius-lg);
  background: var(--surface-variant);
}

.xliff-summary .checkbox {
  min-height: 28px;
}

.xliff-report .file-column {
  width: 19rem;
}

.xliff-report td {
  overflow-wrap: anywhere;
}

.xliff-report td:last-child {
  padding-right: 16px;
}

.xliff-report input {
  flex: none;
}

.xliff-report li {
  margin-block: 4px;
}

.xliff-report summary {
  padding-block: 4px;
  color: var(--primary);
  font: var(--label-medium);
  cursor: pointer;
}
