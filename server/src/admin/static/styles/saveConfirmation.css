dialog:has(.save-confirmation, .claim-list) {
  width: 40rem;
}

.save-confirmation h1 {
  margin-bottom: 4px;
  outline: 0;
}

/* Pressing it points to the unticked review. */
form:has([name='claimReview']:invalid) .button.primary {
  background: var(--surface-variant);
  color: var(--on-surface-variant);
  cursor: not-allowed;
}

.publication-facts li {
  display: flex;
  gap: 12px;
  padding-block: 12px;
  border-top: var(--border);
}

.publication-facts li:last-child {
  padding-bottom: 0;
}

.publication-facts .icon {
  color: var(--on-surface-variant);
}

.publication-facts li:first-child .icon {
  color: var(--secondary);
}

.claim-list {
  overflow: hidden;
  border: var(--border);
  border-radius: var(--radius-md);
}

.claim-list .banner {
  border-radius: 0;
}

.banner > span {
  flex: 1;
}

.claim-list ul {
  max-height: 16rem;
  overflow-y: auto;
  outline-offset: -2px;
}

.claim-list li {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  padding: 6px 6px 6px 16px;
  border-top: var(--border);
}

.claim-list li > strong {
  width: 5.5rem;
  font: var(--label-medium);
}

.claim-list li > div {
  flex: 1 1 14rem;
  min-width: 0;
}

.claim-list li p {
  padding-block: 3px;
  font: 0.9375rem / 1.67 var(--serif);
}

.conflict {
  gap: 12px;
  padding: 16px;
}

.conflict-difference {
  max-height: 18rem;
  padding-inline: 4px;
  overflow-y: auto;
}
