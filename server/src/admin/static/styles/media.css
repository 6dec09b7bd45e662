.media-library {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  border-radius: var(--radius-sm);
}

.media-library > .stack {
  gap: inherit;
}

.drop-target {
  outline: 2px dashed var(--primary);
  outline-offset: 8px;
}

.upload-progress {
  position: sticky;
  z-index: 2;
  bottom: 16px;
  display: grid;
  flex: none;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 4px 16px;
  padding: 12px 16px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-md);
  background: var(--surface);
  font: var(--label-medium);
}

.upload-progress progress {
  width: 100%;
  accent-color: var(--primary);
}

.upload-progress button {
  grid-area: 1 / 2 / span 2;
}

.media-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(9.5rem, 40%), 1fr));
  gap: 12px;
}

.media-picker {
  max-height: calc(100dvh - 48px);
}

.media-picker .media-grid {
  min-height: 8rem;
  overflow-y: auto;
}

.media-tile {
  display: block;
  width: 100%;
  height: 100%;
  padding: 6px 6px 10px;
  border: var(--border);
  border-radius: var(--radius-lg);
  outline-offset: -2px;
  background: var(--surface);
  font: var(--body-medium);
  text-align: left;
  text-decoration: none;
}

.media-tile:hover {
  border-color: var(--primary);
}

.media-tile :is(strong, small) {
  padding-inline: 6px;
}

.media-thumbnail {
  position: relative;
  display: grid;
  place-items: center;
  width: 100%;
  margin-bottom: 8px;
  overflow: hidden;
  border-radius: var(--radius-md);
  background: var(--packshot-background);
  aspect-ratio: 4 / 3;
  object-fit: cover;
  /* Dragging a thumbnail would drop it on the page as a new upload. */
  pointer-events: none;
}

/* Only an image with transparency is stored as PNG. */
.media-thumbnail[src$='.png'] {
  object-fit: contain;
}

.media-thumbnail video {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.media-thumbnail .icon {
  position: relative;
  width: 40px;
  height: 40px;
  padding: 8px;
  border-radius: 50%;
  background: var(--surface);
}

.media-details {
  align-items: start;
}

.media-details > :is(img, video) {
  width: 100%;
  max-height: 75dvh;
  border-radius: var(--radius-lg);
  background: var(--surface-variant);
  object-fit: contain;
}

.facts dt {
  color: var(--on-surface-variant);
  font: var(--body-medium);
}

.facts dd + dt {
  margin-top: 12px;
}

.facts code {
  user-select: all;
}

.product-chip {
  padding-left: 4px;
}

.product-chip img {
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--packshot-background);
  object-fit: contain;
}

.photo-tiles {
  display: flex;
  flex-wrap: wrap;
  column-gap: 8px;
}

.photo-tile {
  display: flex;
  flex-wrap: wrap;
  width: 110px;
  margin-bottom: 8px;
  overflow: hidden;
  border: var(--border);
  border-radius: var(--radius-md);
  background: var(--surface);
}

.photo-tile img {
  width: 100%;
  height: 72px;
  object-fit: cover;
}

.photo-tile .icon-button {
  outline-offset: -2px;
}

.photo-tile [data-remove] {
  margin-left: auto;
}

.photo-tile:first-child [data-move] {
  display: none;
}
