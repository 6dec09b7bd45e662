.event-header {
  background-image:
    url('sprig.svg'), radial-gradient(closest-side, #1d3e2d 99.6%, transparent);
  background-position:
    right -8px top -12px,
    right -116px top -124px;
  background-size:
    min(262px, 100vw - 128px),
    310px 310px;
}

.event-header .column {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-height: 400px;
  padding-block: 12px 52px;
}

.event-header .member {
  margin-top: auto;
  /* Keeps the text below the sprig. */
  padding-top: 108px;
}

.event-header img {
  width: 54px;
  height: 54px;
  border-radius: 50%;
}

.invitation {
  color: var(--reader-accent);
  font-size: 21px;
  font-style: italic;
  line-height: 27px;
}

.event-header h1 {
  font-size: clamp(28px, 9.2vw, 36px);
  font-weight: 400;
  line-height: 1.17;
  letter-spacing: -0.8px;
}

.event-body {
  display: grid;
  gap: 24px;
  margin-top: -24px;
  padding-block: 24px;
  border-radius: 24px 24px 0 0;
  background: var(--reader-background);
}

.event-ended {
  display: flex;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--warning-container);
  color: var(--on-warning-container);
  font: 600 15px / 20px var(--sans-serif);
}

.event-schedule {
  display: flex;
  gap: 16px;
}

.date-arch {
  display: grid;
  flex: none;
  place-content: center;
  width: 68px;
  height: 76px;
  padding-top: 8px;
  border-radius: 34px 34px 12px 12px;
  background: var(--reader-accent);
  color: var(--on-accent);
  font-size: 36px;
  line-height: 40px;
  text-align: center;
}

.event-schedule ul {
  display: grid;
  gap: 6px;
  padding: 3px 0;
  font: 15px / 22px var(--sans-serif);
}

.event-schedule li {
  display: flex;
  gap: 8px;
}

.event-schedule strong {
  font-weight: 600;
}

.event-schedule .icon {
  height: 22px;
  color: var(--reader-accent);
}

.event-description {
  white-space: pre-line;
}

.event-actions {
  display: grid;
  gap: 12px;
}

@media (min-width: 1000px) {
  .event-header {
    background-position:
      right -8px top -20px,
      right -190px top -200px;
    background-size:
      420px,
      500px 500px;
  }
}
