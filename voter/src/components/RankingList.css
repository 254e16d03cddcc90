.ranking-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 4px 12px;
  width: 100%;
  min-height: 64px;
  padding: 8px 12px;
  border-radius: var(--radius);
  outline-offset: -3px;
  text-align: left;
}

.ranking-rank {
  min-width: 1.25rem;
  color: var(--text-secondary);
  font-size: var(--font-secondary);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  text-align: center;
}

.ranking-text {
  display: grid;
  flex: 1 1 5rem;
}

.ranking-text bdi {
  font-size: var(--font-secondary);
  font-weight: 600;
  line-height: 1.3;
}

@media (width < 375px) {
  .ranking-row {
    column-gap: 6px;
    padding-inline: 8px;
  }

  .ranking-row .radar-mini {
    width: 36px;
  }

  .ranking-row .score {
    gap: 6px;
    font-size: 1rem;
  }

  .ranking-row .tier-badge {
    font-size: var(--font-caption);
  }
}

@media (hover: hover) {
  li:has(> button.ranking-row:hover) {
    background: var(--accent-surface);
  }
}
