dialog {
  width: 28rem;
  max-width: calc(100vw - 24px);
  padding: 0;
  border: 0;
  border-radius: var(--radius-xl);
  background: none;
  color: inherit;
}

dialog:has(.media-picker) {
  width: 56rem;
}

dialog::backdrop {
  background: var(--backdrop);
}

dialog .panel {
  border-radius: inherit;
}

main .dialog-only {
  display: none;
}

main .confirmation {
  width: min(28rem, 100%);
  margin: 12dvh auto;
}

.usage-list a {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  border-top: var(--border);
  text-decoration: none;
}

.usage-list a:hover .truncate {
  text-decoration: underline;
}

.usage-list small {
  flex: none;
  margin-left: auto;
}
