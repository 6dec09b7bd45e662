.sidebar {
  color: var(--on-surface);
  color-scheme: dark;
}

.with-sidebar .sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100dvh;
  padding: 8px 12px;
  overflow-y: auto;
  background: var(--surface);
}

.sidebar a {
  text-decoration: none;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 17px 12px;
  font: 1.5rem / 1.2 var(--serif);
  letter-spacing: -0.02em;
}

.sidebar nav {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 4px;
  padding-block: 15px;
}

.sidebar nav a {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding-inline: 12px;
  border-radius: var(--radius-md);
  color: var(--on-surface-variant);
  outline-offset: -2px;
}

.sidebar nav > a + details {
  margin-top: 12px;
}

.sidebar details a {
  margin-top: 4px;
}

.sidebar summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: var(--compact-control-size);
  padding-inline: 12px;
  border-radius: var(--radius-md);
  outline-offset: -2px;
  cursor: pointer;
}

.sidebar summary::-webkit-details-marker {
  display: none;
}

.sidebar summary .icon {
  width: 16px;
}

.sidebar [open] > summary .icon {
  rotate: 180deg;
}

.sidebar nav :is(a, summary):hover,
.account a:hover {
  background: var(--surface-variant);
}

.sidebar nav a[aria-current] {
  background: var(--primary-container);
  color: var(--on-primary-container);
  font-weight: 600;
}

.account {
  display: flex;
  align-items: center;
  min-width: 0;
  padding-top: 8px;
  border-top: var(--border);
  color: var(--on-surface-variant);
  font: var(--body-small);
}

.account a {
  flex: 1;
  min-width: 0;
  padding: 8px;
  border-radius: var(--radius-md);
}

.account strong {
  color: var(--on-surface);
  font: var(--label-medium);
}

@media (width < 60rem) {
  .with-sidebar .sidebar {
    position: static;
    display: grid;
    grid-template-columns: max-content minmax(0, 1fr);
    height: auto;
    padding: 0;
  }

  .with-sidebar .brand {
    padding: 10px 16px;
  }

  .sidebar nav {
    grid-area: 2 / span 2;
    flex-flow: row wrap;
    gap: 0;
    padding: 0 8px 8px;
    font: var(--body-medium);
  }

  .sidebar nav a {
    flex: 1 0 auto;
    justify-content: center;
    min-width: 4.5rem;
    padding-inline: 8px;
  }

  .sidebar nav > a {
    flex-basis: 20%;
    min-width: max-content;
  }

  .sidebar nav a .icon {
    display: none;
  }

  .sidebar nav > details,
  .sidebar nav > a + details {
    flex: 1 0 40%;
    margin: 0;
  }

  .sidebar nav > [open] {
    flex-basis: 100%;
  }

  .sidebar details a {
    display: inline-flex;
  }

  .account {
    justify-self: end;
    max-width: 100%;
    padding: 0 8px 0 0;
    border: 0;
    text-align: right;
  }
}
