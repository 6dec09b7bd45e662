.neutral {
  background: var(--surface-variant);
  color: var(--on-surface-variant);
}

.success {
  background: var(--secondary-container);
  color: var(--on-secondary-container);
}

.warning {
  background: var(--tertiary-container);
  color: var(--on-tertiary-container);
}

.error {
  background: var(--error-container);
  color: var(--on-error-container);
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  max-width: 100%;
  min-height: 24px;
  padding-inline: 8px;
  border-radius: var(--radius-sm);
  font: 600 var(--body-small);
  vertical-align: middle;
}

.badge .icon {
  width: 14px;
}

.banner {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  min-height: 44px;
  padding: 10px 16px;
  border-radius: var(--radius-md);
  font: var(--body-medium);
}

.banner p {
  flex: 1 1 12rem;
}

[data-request-error] p {
  white-space: pre-line;
}

.toast-region {
  position: fixed;
  z-index: 3;
  inset: auto 16px 24px;
  display: flex;
  justify-content: center;
  pointer-events: none;
}

.toast {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 48px;
  padding: 8px 18px 8px 14px;
  border-radius: var(--radius-md);
  background: var(--on-surface);
  color: var(--surface);
  animation: hide-toast 200ms 8s ease-out forwards;
}

@keyframes hide-toast {
  to {
    visibility: hidden;
    opacity: 0;
  }
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  max-width: 24rem;
  margin: auto;
  padding-block: 56px;
  text-align: center;
}

.standalone .empty-state {
  padding-block: 8px;
}

.empty-state p {
  color: var(--on-surface-variant);
}

.empty-state .button {
  margin-top: 12px;
}

.empty-state-arch {
  position: relative;
  display: grid;
  place-items: center;
  width: 96px;
  height: 116px;
  margin-bottom: 12px;
  padding-top: 12px;
  border-radius: 48px 48px var(--radius-md) var(--radius-md);
  background: var(--secondary-container);
  color: var(--secondary);
}

.empty-state-arch .icon {
  width: 40px;
  height: 40px;
}

.empty-state-arch::after {
  content: '';
  position: absolute;
  inset: auto -14px -6px auto;
  width: 36px;
  height: 36px;
  background: var(--primary);
  mask: url('../reader/logo.svg') center / contain;
}

.error-page {
  flex: 1;
}
