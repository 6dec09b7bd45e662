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

.editor-header .menu:has(.text-button) {
  position: relative;
}

.editor-header .menu[open] > summary {
  background: var(--surface-variant);
}

.editor-header .menu[open] > .text-button .icon {
  rotate: 180deg;
}

.editor-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 390px;
  gap: 24px;
}

.record-form .editor-columns,
.version-fields,
.version-fields > .field:has(textarea),
.version-fields textarea {
  flex-grow: 1;
}

.link-row {
  display: grid;
  grid-template-columns: 2fr 3fr auto;
  align-items: start;
  gap: 8px;
}

.link-row .icon-button {
  margin-top: 1.6rem;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--compact-control-size);
}

.checkbox input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 2px;
  accent-color: var(--primary);
}

.pane-header,
.pane-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
  min-height: var(--compact-control-size);
}

.consent-panel {
  margin-top: 12px;
  padding: 16px 20px 20px;
  border-radius: var(--radius-lg);
  background: var(--surface-variant);
}

.consent-panel .badge {
  background: var(--surface);
}

.save-progress {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 13px 18px;
  border-radius: var(--radius-md);
  background: var(--on-surface);
  color: var(--surface);
}

.save-progress::before {
  content: '';
  width: 14px;
  height: 14px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 800ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@container main (width < 52rem) {
  .editor-columns {
    grid-template-columns: minmax(0, 1fr);
  }

  .editor-header .menu:has(.text-button) {
    position: static;
  }
}
