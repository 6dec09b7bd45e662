.with-sidebar {
  display: grid;
  grid-template-columns: 13.5rem minmax(0, 1fr);
  min-height: 100dvh;
}

main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 90rem;
  margin-inline: auto;
  padding: 24px 32px;
  container: main / inline-size;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 12px;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
  padding: 24px;
  border: var(--border);
  border-radius: var(--radius-lg);
  background: var(--surface);
}

.panel.narrow {
  max-width: 36rem;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}

main .page-header h1 {
  margin-bottom: 4px;
  font-size: 1.875rem;
  line-height: 1.2;
}

.skip-link {
  position: fixed;
  z-index: 3;
  top: 8px;
  left: 8px;
}

.skip-link:not(:focus) {
  translate: 0 -200%;
}

/* Pages without a signed-in editor. */
.standalone {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-height: 100dvh;
  padding-block: 24px 10dvh;
  background: light-dark(#13211b, #0b1511);
}

.standalone main {
  max-width: 28rem;
  padding: 8px 16px;
}

.standalone .panel {
  padding: 32px;
  border-radius: var(--radius-xl);
}

@media (width < 60rem) {
  .with-sidebar {
    grid-template: auto 1fr / minmax(0, 1fr);
  }

  main {
    padding: 20px 16px;
  }
}
