.table {
  width: 100%;
  border: var(--border);
  border-radius: var(--radius-lg);
  border-spacing: 0;
  background: var(--surface);
  font: var(--body-medium);
  table-layout: fixed;
}

.table :is(th, td) {
  padding: 11px 0 11px 16px;
  text-align: left;
}

.table th {
  height: 44px;
}

.table td {
  border-top: var(--border);
}

.state-column {
  width: 8rem;
}

.detail-column {
  width: 14rem;
}

.date-column {
  width: 9rem;
}

.table .action-column {
  width: 52px;
  padding-left: 4px;
  color: var(--on-surface-variant);
}

.problem-table td:last-child {
  padding-right: 16px;
}

/* Each row becomes a block: its first cell on top, the others in a line below. */
@container main (width < 54rem) {
  .table,
  .table tbody {
    display: block;
  }

  .table thead {
    display: none;
  }

  .table tr {
    position: relative;
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 10px 24px;
    padding: 14px 16px;
  }

  .table tr + tr {
    border-top: var(--border);
  }

  .table td {
    max-width: 100%;
    padding: 0;
    border: 0;
  }

  .table td:has(.badge) {
    min-width: 6rem;
  }

  .table td:has(.coverage) {
    order: 1;
  }

  .table td:has(.coverage) + td {
    flex: 1 0 8rem;
  }

  .table td:first-child {
    width: 100%;
    padding-right: 36px;
  }

  .table .action-column {
    position: absolute;
    top: 16px;
    right: 0;
  }

  .table .summary-title {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
    white-space: normal;
  }
}
