/* The app's palettes. An element's `color-scheme` selects one. */
:root {
  --primary: light-dark(#24553b, #e2df7c);
  --on-primary: light-dark(#fffcf0, #1a2108);
  --primary-container: light-dark(#e9e9b4, #293d25);
  --on-primary-container: light-dark(#22330f, #f1efb0);
  --secondary: light-dark(#2a6845, #9cd3ae);
  --secondary-container: light-dark(#dce9d5, #1c3a2b);
  --on-secondary-container: light-dark(#173823, #cfebd7);
  --tertiary: light-dark(#84500c, #f2bc7b);
  --tertiary-container: light-dark(#f8e3be, #382c17);
  --on-tertiary-container: light-dark(#4a2c05, #fbe0ba);
  --error: light-dark(#a8341f, #ffa896);
  --on-error: light-dark(#ffffff, #43120a);
  --error-container: light-dark(#f9ddd4, #43211b);
  --on-error-container: light-dark(#57170b, #ffdad1);
  --background: light-dark(#f6f1e5, #0b1511);
  --surface: light-dark(#fffcf5, #13211b);
  --on-surface: light-dark(#16241c, #f3f1e4);
  --surface-variant: light-dark(#ece5d3, #1c2e26);
  --on-surface-variant: light-dark(#526056, #a7b7ab);
  --outline: light-dark(#7c8577, #6b8275);
  --outline-variant: light-dark(#dfd7c2, #273b31);
  --packshot-background: #e6e6c2;
  --backdrop: rgb(3 8 6 / 64%);

  --border: 1px solid var(--outline-variant);
  --radius-sm: 8px;
  --radius-md: 12px;
  --radius-lg: 18px;
  --radius-xl: 24px;
  --radius-pill: 999px;
  --compact-control-size: 36px;

  --sans: 'Inter Variable', system-ui, sans-serif;
  --serif: Georgia, 'Noto Serif', serif;
  --monospace: ui-monospace, Menlo, Consolas, 'Noto Sans Mono', monospace;
  --body-large: 0.9375rem / 1.47 var(--sans);
  --body-medium: 0.8125rem / 1.39 var(--sans);
  --body-small: 0.75rem / 1.34 var(--sans);
  --label-large: 600 0.9375rem / 1.34 var(--sans);
  --label-medium: 600 0.8125rem / 1.39 var(--sans);
  --label-small: 600 0.6875rem / 1.46 var(--sans);

  color-scheme: light dark;
}

@media (pointer: coarse) {
  :root {
    --compact-control-size: 44px;
  }
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--on-surface);
  font: var(--body-large);
  overflow-wrap: break-word;
}

/* The article preview keeps the browser's margins, as the public page does. */
:where(h1, h2, h3, p, ul, dl, dd, fieldset, legend):where(
  :not(.reader-article *)
) {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
  list-style: none;
}

h1 {
  font: 1.5rem / 1.25 var(--serif);
  letter-spacing: -0.02em;
}

h2,
h3 {
  font: 1.3125rem / 1.29 var(--serif);
  letter-spacing: -0.015em;
}

a {
  color: inherit;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

option,
optgroup {
  background: var(--surface);
  color: var(--on-surface);
}

::placeholder {
  color: var(--on-surface-variant);
  opacity: 1;
}

strong {
  font-weight: 600;
}

code {
  font: 0.8125rem var(--monospace);
}

small {
  display: block;
  color: var(--on-surface-variant);
  font: var(--body-small);
}

.icon {
  display: block;
  flex: none;
  fill: currentcolor;
}

.muted {
  color: var(--on-surface-variant);
  font: var(--body-medium);
}

.overline,
.table th,
.brand small {
  color: var(--on-surface-variant);
  font: var(--label-small);
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.truncate {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
