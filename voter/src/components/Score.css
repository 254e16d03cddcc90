.score {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  gap: 8px;
  font-size: var(--font-heading);
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  line-height: 1.15;
  white-space: nowrap;
}

.score-empty {
  color: var(--text-secondary);
  font-weight: 400;
}

.tier-badge {
  display: grid;
  place-items: center;
  width: 1.85em;
  height: 1.85em;
  border-radius: 0.5em;
  color: var(--tier-text);
  font-size: var(--font-secondary);
}
