.step,
.step-header,
.step-body,
.step-summary,
.step-content {
  display: flex;
  flex-direction: column;
}

.step {
  min-height: 100dvh;
}

.step-header {
  padding: 16px var(--gutter);
}

.step-summary {
  gap: 4px;
}

.step-body {
  flex: 1;
}

.step-content {
  flex: 1;
  gap: 12px;
  padding: 16px var(--gutter);
}

.step-footer {
  position: sticky;
  bottom: 0;
  padding: 12px var(--gutter) max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--surface);
}

@media (prefers-reduced-motion: no-preference) {
  .step-content {
    animation: step-enter 180ms ease-out;
  }
}

@keyframes step-enter {
  from {
    transform: translateY(-8px);
  }
}

@media (width < 960px) {
  .step:not(.step-start) .brand {
    display: none;
  }
}

/* The breakpoint must equal WIDE_LAYOUT_QUERY in useRadarLayout.ts. */
@media (width >= 960px) {
  .step {
    display: grid;
    grid-template-columns: minmax(480px, 5fr) 7fr;
  }

  .step-header {
    position: sticky;
    top: 0;
    height: 100vh;
    padding: 32px 32px 56px;
    overflow-y: auto;
  }

  .step-summary {
    gap: 8px;
    width: 416px;
    max-width: 100%;
    margin: auto;
  }

  .step-body {
    justify-content: center;
  }

  .step .step-content {
    flex: none;
    padding-block: 32px 4px;
  }

  .step-footer {
    padding-bottom: 24px;
    border: 0;
    background: var(--background);
  }
}

/* On a short screen, or at a large text size, a pinned footer would cover most of the content. */
@media (height < 28em) {
  .step-footer {
    position: static;
  }
}
