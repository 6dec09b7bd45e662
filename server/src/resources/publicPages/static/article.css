/* The app's reader as a web page. `color-scheme` selects the palette. */
.reader {
  --reader-background: light-dark(#f6f1e5, #0b1511);
  --reader-text: light-dark(#16241c, #f3f1e4);
  --reader-secondary-text: light-dark(#526056, #a7b7ab);
  --reader-accent: light-dark(#24553b, #e2df7c);
  --reader-border: light-dark(#dfd7c2, #273b31);
  --reader-serif: Georgia, 'Noto Serif', serif;

  color-scheme: dark light;
  margin: 0;
  background: var(--reader-background);
  color: var(--reader-text);
  font: 17px / 28px var(--reader-serif);
  overflow-wrap: break-word;
}

.reader-cover {
  display: block;
  width: 100%;
  margin-bottom: -24px;
  aspect-ratio: 16 / 9;
  object-fit: cover;
}

.reader-article {
  position: relative;
  padding: 24px 24px 48px;
  border-radius: 24px 24px 0 0;
  background: var(--reader-background);
}

.reader-meta,
.reader-article .caption {
  display: block;
  margin: 0;
  color: var(--reader-secondary-text);
  font:
    12px / 16px system-ui,
    sans-serif;
}

.reader-topic {
  margin-right: 6px;
  color: var(--reader-accent);
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 1.1px;
  text-transform: uppercase;
}

.reader-article :is(h1, h2, h3, h4, h5, h6) {
  margin: 24px 0 8px;
  font-family: inherit;
  font-size: 21px;
  font-weight: 700;
  line-height: 27px;
  letter-spacing: -0.3px;
}

.reader-article .reader-title {
  margin: 8px 0;
  font-size: 30px;
  font-weight: 400;
  line-height: 36px;
  letter-spacing: -0.6px;
}

.reader-excerpt {
  margin: 0;
  color: var(--reader-secondary-text);
  font-style: italic;
}

.reader hr {
  --rule: linear-gradient(var(--reader-border) 0 0) no-repeat;

  margin: 16px 0;
  border: 0;
  background:
    var(--rule) left / calc(50% - 22px) 1px,
    var(--rule) right / calc(50% - 22px) 1px;
}

.reader hr::after {
  content: '';
  display: block;
  width: 18px;
  height: 18px;
  margin: 0 auto;
  background: var(--reader-accent);
  mask: url('logo.svg') center / contain no-repeat;
}

/* A list item shows the number that was written, such as "05." in a date. */
.reader-article li[value^='0']:not([value='0']) {
  list-style-type: decimal-leading-zero;
}

.reader-article a {
  color: var(--reader-accent);
}

.reader-article blockquote {
  margin: 16px 0;
  padding-left: 16px;
  border-left: 2px solid var(--reader-accent);
  font-style: italic;
}

.reader-article .figure :is(img, video) {
  display: block;
  width: 100%;
  margin: 16px 0 8px;
  border-radius: 18px;
}

.reader-article .figure video {
  max-height: 80vh;
  background: #000;
}

.reader-article :is(table, pre) {
  display: block;
  overflow-x: auto;
  border-collapse: collapse;
}

.reader-article :is(th, td) {
  padding: 8px 16px 8px 0;
  border-bottom: 1px solid var(--reader-border);
  font:
    15px / 22px system-ui,
    sans-serif;
  text-align: left;
}

.reader-article th {
  font-weight: 600;
}
