/* An article body in the editor, the translation view and a diff. */
.prose {
  font: 1.0625rem / 1.65 var(--serif);
}

.prose :is(p, ul, ol, blockquote, pre, table, figure, hr) {
  margin: 0 0 12px;
}

.prose :is(h1, h2, h3, h4, h5, h6) {
  margin: 16px 0 6px;
  font: 700 1.3125rem / 1.29 var(--serif);
  letter-spacing: -0.015em;
}

.prose > :first-child {
  margin-top: 0;
}

.prose strong {
  font-weight: 700;
}

.prose a {
  color: var(--primary);
}

.prose :is(ul, ol) {
  padding-left: 2em;
  list-style: revert;
}

.prose li > :is(p, ul, ol) {
  margin-bottom: 2px;
}

.prose li[value^='0']:not([value='0']) {
  list-style-type: decimal-leading-zero;
}

.prose blockquote {
  padding-left: 16px;
  border-left: 2px solid var(--primary);
  font-style: italic;
}

.prose hr {
  height: 17px;
  border: 0;
  background: linear-gradient(var(--outline) 0 0) center / 100% 1px no-repeat;
}

.prose pre {
  font: 0.8125rem / 1.54 var(--monospace);
  white-space: pre-wrap;
}

.prose table {
  display: block;
  overflow-x: auto;
  border-collapse: collapse;
  font: var(--body-large);
}

.prose :is(th, td) {
  min-width: 5rem;
  padding: 6px 10px;
  border: var(--border);
  text-align: left;
  vertical-align: top;
}

.prose .figure {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--on-surface-variant);
  font: var(--body-medium);
}

.prose :is(.figure, del) :is(img, video) {
  width: 80px;
  height: 52px;
  border-radius: var(--radius-sm);
  object-fit: cover;
  vertical-align: middle;
}

.prose :is(.figure, del) video {
  width: 160px;
  height: 90px;
}

ins,
del,
mark {
  padding: 1px 3px;
  border-radius: 4px;
  box-decoration-break: clone;
  text-underline-offset: 4px;
}

:is(ins, del, mark):has(img, video) {
  display: inline-block;
  padding: 6px;
  border-radius: var(--radius-md);
}

ins {
  background: var(--secondary-container);
  color: var(--on-secondary-container);
}

del {
  background: var(--error-container);
  color: var(--on-error-container);
}

del :is(img, video) {
  opacity: 0.5;
}

mark {
  background: var(--tertiary-container);
  color: var(--on-tertiary-container);
  text-decoration: underline 2px var(--tertiary);
}
