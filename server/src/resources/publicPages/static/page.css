/* What surrounds the content of every public page. article.css has the base palette. */
body {
  --on-accent: light-dark(#fffcf0, #1a2108);
  --outline: light-dark(#7c8577, #6b8275);
  --surface: light-dark(#fffcf5, #13211b);
  --surface-variant: light-dark(#ece5d3, #1c2e26);
  --secondary-container: light-dark(#dce9d5, #1c3a2b);
  --warning-container: light-dark(#f8e3be, #382c17);
  --on-warning-container: light-dark(#4a2c05, #fbe0ba);
  --sans-serif: system-ui, sans-serif;

  display: flex;
  flex-direction: column;
  min-height: 100vh;
}

main {
  flex: 1;
}

.column,
.article-page {
  box-sizing: border-box;
  width: 100%;
  max-width: 680px;
  margin: 0 auto;
}

.column {
  padding-inline: 24px;
  overflow-wrap: anywhere;
}

:where(.column) :is(h1, h2, p, ul) {
  margin: 0;
}

.article-page .reader-article {
  padding-bottom: 8px;
}

.icon {
  flex: none;
  fill: currentColor;
}

a:focus-visible {
  outline: 2px solid var(--reader-accent);
  outline-offset: 2px;
}

a:active {
  opacity: 0.8;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  padding-block: 14px;
  font-size: 24px;
}

.brand::before {
  content: '';
  width: 28px;
  height: 28px;
  background: var(--reader-accent);
  mask: url('logo.svg') center / contain no-repeat;
}

.overline {
  font: 600 11px / 16px var(--sans-serif);
  letter-spacing: 1.1px;
  text-transform: uppercase;
}

.button {
  display: flex;
  box-sizing: border-box;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border: 1px solid var(--outline);
  border-radius: 26px;
  color: inherit;
  font: 600 15px / 20px var(--sans-serif);
  text-align: center;
  text-decoration: none;
}

.button.primary {
  border-color: transparent;
  background: var(--reader-accent);
  color: var(--on-accent);
}

.notice {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 420px;
  padding-block: 12vh;
  text-align: center;
}

.notice-arch {
  display: grid;
  place-items: center;
  width: 96px;
  height: 116px;
  border-radius: 48px 48px 12px 12px;
  background: var(--secondary-container);
  color: var(--reader-accent);
}

.notice-arch .icon {
  width: 40px;
  height: 40px;
}

.notice h1 {
  font-size: 24px;
  font-weight: 400;
  line-height: 30px;
}

.notice p {
  color: var(--reader-secondary-text);
  font: 15px / 22px var(--sans-serif);
}

.notice :is(h1, .button) {
  margin-top: 12px;
}

footer {
  padding-block: 24px 32px;
  background: var(--surface-variant);
}

.app {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin-bottom: 22px;
  padding-block: 4px 24px;
  border-bottom: 1px solid var(--reader-border);
}

.app-icon {
  width: 48px;
  height: 48px;
  border-radius: 12px;
  background:
    url('logo.svg') center / 30px no-repeat,
    radial-gradient(at 30% 15%, #27573f, #0b1712);
}

.app p {
  /* The links grow only when they wrap onto a line of their own. */
  flex: 1000 0 120px;
  color: var(--reader-secondary-text);
  font: 13px / 18px var(--sans-serif);
}

.app strong {
  display: block;
  color: var(--reader-text);
  font: 17px / 23px var(--reader-serif);
}

.store-links {
  display: flex;
  flex-grow: 1;
  gap: 8px;
}

.store-links .button {
  flex-grow: 1;
  min-height: 48px;
}

.disclaimer {
  color: var(--reader-secondary-text);
  font: 12px / 18px var(--sans-serif);
}

.disclaimer h2 {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-bottom: 2px;
  font-size: 13px;
  font-weight: 600;
}

.disclaimer .icon {
  width: 17px;
}
