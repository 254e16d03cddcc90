.leader-chart {
  display: grid;
  justify-items: center;
  gap: 16px;
  width: 100%;
  margin-top: 16px;
  padding-top: 24px;
  border-top: 1px solid var(--border);
  font-size: var(--font-heading);
  font-weight: 800;
  line-height: 1.3;
}

.leader-chart figcaption {
  justify-self: stretch;
}

.leader-chart .radar:not([width]) {
  width: 28vh;
}
