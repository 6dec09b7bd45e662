.preview {
  position: sticky;
  top: 16px;
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: 100%;
  max-width: 390px;
  min-height: 34rem;
  max-height: calc(100dvh - 32px);
  margin-inline: auto;
}

.preview-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: var(--radius-pill);
  background: var(--surface-variant);
  color: var(--on-surface-variant);
  font: var(--label-medium);
}

.segments button {
  min-height: calc(var(--compact-control-size) - 8px);
  padding-inline: 18px;
  border-radius: inherit;
}

.segments [aria-pressed='true'] {
  background: var(--primary);
  color: var(--on-primary);
}

.preview-screen {
  flex: 1 1 0;
  overflow-y: auto;
  border-radius: var(--radius-xl);
  border: var(--border);
  color-scheme: dark;
  scrollbar-width: none;
}

.preview-screen[data-theme='light'] {
  color-scheme: light;
}

.preview-screen .reader-cover {
  height: 190px;
}

.preview-paused {
  position: absolute;
  inset: auto 12px 12px;
  padding: 12px 16px;
  border-radius: var(--radius-md);
  background: var(--tertiary-container);
  color: var(--on-tertiary-container);
  font: var(--body-medium);
}

.preview-top-bar {
  padding: 20px 20px 16px;
  font-size: 24px;
}

.preview-card,
.preview-page {
  display: flex;
  flex-direction: column;
  gap: 12px;
  margin: 0 16px 16px;
  padding: 4px;
}

.preview-card {
  padding: 16px;
  border: var(--border);
  border-radius: var(--radius-xl);
  background: var(--surface);
}

.preview-card .button {
  pointer-events: none;
}

.preview-text {
  white-space: pre-line;
}

.preview-text:empty {
  display: none;
}

.preview-quote {
  font-size: 21px;
  line-height: 31px;
}

.preview-description {
  color: var(--on-surface-variant);
  font: var(--body-large);
}

.preview-detail {
  display: flex;
  gap: 6px;
  margin-top: 4px;
  color: var(--on-surface-variant);
  font: var(--body-medium);
}

.preview-detail .icon {
  width: 16px;
  height: 18px;
}

.preview-tags,
.preview-gallery {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.preview-gallery img {
  width: 72px;
  border-radius: var(--radius-md);
  aspect-ratio: 4 / 3;
  object-fit: cover;
}

.preview-gallery img:first-child {
  width: 100%;
  border-radius: var(--radius-lg);
}

.preview-event-header {
  display: grid;
  grid-template-columns: 68px minmax(0, 1fr);
  gap: 16px;
}

.preview-date-tile {
  display: grid;
  place-content: center;
  height: 84px;
  padding-top: 8px;
  border-radius: 34px 34px var(--radius-md) var(--radius-md);
  background: var(--primary);
  color: var(--on-primary);
  font-size: 36px;
  line-height: 40px;
  text-align: center;
}

.preview-date-tile small {
  color: inherit;
  font: var(--label-small);
  text-transform: uppercase;
}
