.status-page {
  display: grid;
  grid-template-rows: auto 1fr;
  min-height: 100dvh;
}

.status-page > header {
  padding: 20px var(--gutter);
}

@media (width >= 960px) {
  .status-page > header {
    padding: 32px;
  }
}

.status-page > main {
  display: grid;
  place-items: center;
  padding: 16px var(--gutter) 16vh;
}

.status-card {
  display: grid;
  justify-items: center;
  gap: 8px;
  width: 100%;
  max-width: 26rem;
  padding: 32px 24px;
  text-align: center;
}

.status-card h1 {
  margin-top: 4px;
  font-size: var(--font-heading);
}

.status-card p {
  color: var(--text-secondary);
  font-size: var(--font-secondary);
  text-wrap: pretty;
}

.status-card .button {
  width: 100%;
  margin-top: 12px;
}
