*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  /* Keeps a focused control clear of the pinned footer. */
  scroll-padding-bottom: 8rem;
  text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

body {
  background: var(--background);
  color: var(--text);
  font-family: system-ui, sans-serif;
  line-height: 1.4;
  overflow-wrap: anywhere;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

h1 {
  font-size: var(--font-title);
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

/* The heading receives focus for screen readers, and is not interactive. */
h1:focus-visible {
  outline: none;
}

.long-heading {
  font-size: calc(var(--font-title) * 0.72);
}

.section-label {
  color: var(--text-secondary);
  font-size: var(--font-label);
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.subtitle {
  color: var(--text-secondary);
  font-size: var(--font-secondary);
}

.caption {
  color: var(--text-secondary);
  font-size: var(--font-caption);
  font-weight: 400;
}

.footnote {
  text-align: center;
  text-wrap: balance;
}

.warning-text {
  color: var(--warning-text);
}

.link-text {
  color: var(--accent);
  font-size: var(--font-secondary);
  font-weight: 600;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: var(--font-secondary);
  font-weight: 600;
}

.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--surface);
}

.divided-list {
  list-style: none;
}

.divided-list > li + li {
  border-top: 1px solid var(--border);
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.icon-tile {
  display: grid;
  place-items: center;
  width: 60px;
  height: 60px;
  border: 1px solid var(--accent-border);
  border-radius: 50%;
  background: var(--accent-surface);
  color: var(--accent);
}

.icon-tile .icon {
  width: 28px;
  height: 28px;
}
