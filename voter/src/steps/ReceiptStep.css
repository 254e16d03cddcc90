.step-receipt .step-summary {
  align-items: center;
  padding-block: 1.5vh;
  text-align: center;
  text-wrap: balance;
}

.step-receipt .icon-tile {
  margin-bottom: 8px;
  border: 0;
  background: var(--accent);
  box-shadow: 0 0 0 6px var(--background);
  color: var(--tier-text);
}

.step-receipt .icon-tile .icon {
  stroke-width: 3;
}

@media (prefers-reduced-motion: no-preference) {
  .step-receipt .icon-tile {
    animation: scale-in 320ms cubic-bezier(0.3, 1.5, 0.6, 1);
  }
}

@keyframes scale-in {
  from {
    scale: 0.5;
  }
}
