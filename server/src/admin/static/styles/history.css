.history-header > .truncate {
  flex: 1 1 8rem;
}

.history {
  display: grid;
  grid-template: minmax(0, 1fr) / 20rem minmax(0, 1fr);
  gap: 24px;
  height: max(28rem, 100dvh - 108px);
}

.history-panel {
  display: flex;
  flex-direction: column;
  border: var(--border);
  border-radius: var(--radius-lg);
  background: var(--surface);
}

.history-content {
  flex: 1;
  padding: 0 24px 16px;
  overflow-y: auto;
  outline-offset: -2px;
}

.history-footer {
  padding: 16px 24px;
  border-top: var(--border);
}

.revision-list {
  padding: 0 8px 8px;
}

.revision-list h2 {
  padding: 20px 16px 8px;
}

.revision-list a {
  display: grid;
  grid-template-columns: 2.5rem minmax(0, 1fr) auto;
  gap: 10px;
  min-height: 62px;
  padding: 13px 12px 13px 16px;
  border-radius: var(--radius-md);
  font: var(--body-medium);
  text-decoration: none;
  outline-offset: -2px;
}

.revision-list a > :is(.badge, .icon) {
  align-self: center;
}

.revision-list a:hover {
  background: var(--background);
}

.revision-list a[aria-current] {
  background: var(--primary-container);
  color: var(--on-primary-container);
}

.revision-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 13px 24px;
  border-bottom: var(--border);
}

.comparison dt {
  padding-block: 20px 6px;
}

.conflict .comparison dt:first-child {
  padding-top: 0;
}

.actor-column {
  width: 12.5rem;
}

.restore-actions {
  display: inline-flex;
  align-items: center;
  gap: 4px;
}

.table .restore-column {
  width: 12.5rem;
  padding-right: 16px;
  text-align: right;
}

.activity-action {
  display: flex;
  align-items: center;
  gap: 8px;
}

.activity-action .icon {
  width: 18px;
  color: var(--on-surface-variant);
}

.activity-table .summary-title {
  margin: 0;
}

.activity-table a:not(:hover) {
  text-decoration: none;
}

@container main (width < 54rem) {
  .history {
    grid-template: auto auto / minmax(0, 1fr);
    height: auto;
  }

  .revision-list {
    flex: none;
    max-height: 18rem;
  }

  .activity-table td:has(.summary-title) {
    width: 100%;
  }

  .table .restore-column {
    text-align: left;
  }

  .table .restore-column:not(:has(*)) {
    display: none;
  }
}
