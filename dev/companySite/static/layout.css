@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url(inter-latin-wght-normal.woff2);
}

@font-face {
  font-family: 'Noto Serif';
  src: url(noto-serif-latin-400-normal.woff2);
}

:root {
  --background: #fffcf5;
  --surface: #ece5d3;
  --border: #dfd7c2;
  --text: #16241c;
  --muted: #526056;
  --primary: #24553b;
  --error: #a8341f;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 560px;
  min-height: 100vh;
  margin: auto;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 Inter,
    sans-serif;
  letter-spacing: -0.01em;
}

a {
  color: inherit;
  text-decoration: none;
}

.announcement {
  display: block;
  padding: 5px 16px;
  background: var(--primary);
  color: var(--background);
  font-size: 12px;
  text-align: center;
}

nav {
  display: flex;
  align-items: center;
  padding: 0 4px 0 16px;
  font-size: 13px;
}

.wordmark {
  margin-right: auto;
  font-size: 14px;
  font-weight: 600;
  letter-spacing: 0.3em;
  line-height: 48px;
}

.icon {
  position: relative;
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
}

.icon svg {
  width: 22px;
  fill: none;
  stroke: currentColor;
  stroke-linejoin: round;
  stroke-width: 2;
}

.icon b {
  position: absolute;
  top: 4px;
  right: 4px;
  min-width: 16px;
  border-radius: 8px;
  background: var(--primary);
  color: var(--background);
  font-size: 11px;
  text-align: center;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 14px;
  padding: 12px 16px 32px;
}

footer {
  padding: 4px 16px 20px;
  border-top: 1px solid var(--border);
  font-size: 13px;
}

footer a {
  display: inline-block;
  min-width: 72px;
  font-weight: 600;
  line-height: 48px;
}
