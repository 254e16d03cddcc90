.radar {
  flex: none;
  max-width: 100%;
  overflow: visible;
  fill: none;
  stroke-linejoin: round;
}

.radar path {
  vector-effect: non-scaling-stroke;
}

.radar text {
  fill: var(--text-secondary);
  font-weight: 600;
  dominant-baseline: central;
}

.radar-outline {
  fill: var(--background);
  stroke: var(--border);
}

.radar-grid {
  stroke: var(--border);
  stroke-opacity: 0.7;
}

.radar-unrated {
  stroke: var(--text-secondary);
  stroke-dasharray: 3 2.5;
}

.radar-series {
  fill: var(--accent);
  fill-opacity: 0.28;
  stroke: var(--accent);
  stroke-width: 2.25;
}

.radar-markers {
  fill: var(--text);
}

.radar-mini {
  width: 44px;
}

.radar-mini .radar-outline {
  fill: var(--surface-muted);
  fill-opacity: 0.5;
}

.radar-mini .radar-series {
  stroke-width: 1.5;
}
