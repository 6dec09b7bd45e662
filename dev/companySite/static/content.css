h1,
h2 {
  font:
    22px/1.3 'Noto Serif',
    serif;
  letter-spacing: -0.02em;
}

h2 {
  margin: 8px 0 -6px;
  font-size: 17px;
}

p,
dt,
.muted {
  color: var(--muted);
}

strong,
dd,
label {
  color: var(--text);
  font-weight: 600;
}

.error {
  color: var(--error);
}

.hero,
.cover {
  width: 100%;
  aspect-ratio: 2;
  object-fit: cover;
}

.hero {
  width: calc(100% + 32px);
  margin: -12px -16px 0;
}

.cover,
.packshot {
  border-radius: 10px;
}

.heading,
dl div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}

.heading a {
  margin: -10px 0;
  color: var(--primary);
  font-size: 13px;
  font-weight: 600;
  line-height: 48px;
}

.products {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  font-size: 14px;
}

.products strong {
  display: block;
  margin-top: 8px;
}

.packshot {
  display: block;
  width: 100%;
  aspect-ratio: 173 / 164;
  background: var(--surface);
  object-fit: contain;
}

.packshot.large {
  height: 260px;
}

.member {
  display: flex;
  align-items: center;
  gap: 14px;
}

.member img {
  width: 56px;
  height: 56px;
  border-radius: 50%;
  object-fit: cover;
}

dl {
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 10px;
}

dl div {
  padding: 12px 0;
}

dl div + div {
  border-top: 1px solid var(--border);
}

dd {
  flex-shrink: 0;
}

form {
  display: grid;
  gap: 14px;
}

input {
  width: 100%;
  height: 48px;
  margin-top: 4px;
  padding: 0 12px;
  border: 1px solid var(--muted);
  border-radius: 10px;
  /* iOS zooms in on a focused field with a font under 16px. */
  font:
    16px Inter,
    sans-serif;
}

button,
.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  border: 1px solid transparent;
  border-radius: 10px;
  background: var(--primary);
  color: var(--background);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.secondary {
  border-color: var(--primary);
  background: none;
  color: var(--primary);
}

.destructive {
  background: var(--error);
}
