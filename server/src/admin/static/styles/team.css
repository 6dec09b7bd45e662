.team-table .role-column {
  width: 15rem;
}

.team-table .sign-in-column {
  width: 19.5rem;
}

.person {
  display: flex;
  align-items: center;
  gap: 16px;
  min-height: 52px;
}

.role-disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary);
}

.role-disc.pending {
  border: 1px dashed var(--outline);
  background: none;
  color: var(--on-surface-variant);
}

.role-legend {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(14rem, 1fr));
  gap: 16px 32px;
  padding: 12px 16px;
}

.role-legend dt {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 4px;
}

.role-legend .icon {
  width: 18px;
  color: var(--primary);
}

.role-form {
  max-width: 48rem;
}

.role-form [type='radio'] {
  flex: none;
}

.role-form:not(:has([value='translator']:checked)) .translator-languages {
  display: none;
}
