.list-toolbar,
.list-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.search-form {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.search {
  flex: 1 1 auto;
  width: 16.25rem;
}

.search .icon {
  color: var(--on-surface-variant);
}

.search input,
.language-filter select {
  width: 100%;
  min-height: 44px;
  padding-left: 40px;
  border: var(--border);
  border-radius: var(--radius-pill);
  background: var(--surface);
  outline-offset: -1px;
}

.search input {
  padding-right: 14px;
}

.language-filter {
  width: 10.5rem;
  font: var(--label-medium);
}

.summary {
  display: flex;
  align-items: center;
  gap: 16px;
  text-decoration: none;
}

.summary:hover .summary-title {
  text-decoration: underline;
  text-underline-offset: 3px;
}

.summary-text {
  min-width: 0;
}

.summary-title {
  margin-bottom: 2px;
  font: 1.0625rem / 1.36 var(--serif);
  letter-spacing: -0.02em;
}

.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 80px;
  height: 52px;
  border-radius: var(--radius-sm);
  background: var(--secondary-container);
  color: var(--secondary);
  object-fit: cover;
}

.product-table .thumbnail {
  width: 52px;
  background: var(--packshot-background);
  object-fit: contain;
}

.coverage {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 6px;
  width: 198px;
}

.coverage-bars {
  display: flex;
  gap: 2px;
}

.coverage-bars span {
  width: 6px;
  height: 12px;
  border-radius: 2px;
  background: var(--secondary);

  &[data-state='outdated'] {
    background: linear-gradient(
      var(--tertiary) 7px,
      transparent 7px 9px,
      var(--tertiary) 9px
    );
  }

  &[data-state='inProgress'] {
    border: 1px solid var(--secondary);
    background: none;
  }

  &[data-state='missing'] {
    background: linear-gradient(transparent 10px, var(--outline) 10px);
  }
}

.coverage-legend,
.coverage-legend li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.coverage-legend {
  column-gap: 20px;
}

.item-problem {
  margin-top: 4px;
  color: var(--error);
}

@container main (width < 34rem) {
  .search-form,
  .language-filter {
    flex: 1 1 100%;
  }
}
