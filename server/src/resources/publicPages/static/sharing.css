/* The member who shared a page, and its other languages. */

/* These have the colors of Studio's dark card in both themes. */
.member-panel,
.event-header {
  --reader-accent: #e2df7c;
  --on-accent: #1a2108;

  background: #10241a no-repeat;
  color: #f6f2e2;
}

.page-end {
  display: grid;
  gap: 24px;
  padding-bottom: 32px;
}

.reader .page-end hr {
  margin: 0;
}

.member-panel {
  display: grid;
  gap: 20px;
  padding: 20px;
  border-radius: 24px;
  outline: 1px solid #1d3e2d;
  outline-offset: -1px;
  background-image: url('sprig.svg');
  background-position: right -6px top -10px;
  background-size: 104px;
}

.member {
  display: flex;
  align-items: center;
  gap: 14px;
}

.member img {
  flex: none;
  border: 1px solid var(--reader-accent);
  /* Shows while the photo loads, or if it fails. */
  background: #1d3e2d content-box;
  object-fit: cover;
}

.member-panel img {
  width: 68px;
  height: 84px;
  padding: 3px;
  border-radius: 38px 38px 12px 12px;
}

/* It starts below the sprig, however long the name is. */
.member-panel .member div {
  padding-top: 22px;
}

.member-panel .overline {
  padding-right: 44px;
  color: var(--reader-accent);
}

.member-panel h2 {
  font-size: 24px;
  font-weight: 400;
  line-height: 30px;
  letter-spacing: -0.4px;
}

.member-role {
  color: #b9c8b8;
  font: 13px / 18px var(--sans-serif);
}

.languages {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.languages h2 {
  width: 100%;
  margin-block: 4px;
  color: var(--reader-secondary-text);
}

.languages a {
  padding: 14px 20px;
  border: 1px solid var(--reader-border);
  border-radius: 24px;
  background: var(--surface);
  color: inherit;
  font: 600 13px / 18px var(--sans-serif);
  text-decoration: none;
}
