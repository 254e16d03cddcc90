.step-start .step-summary {
  padding-bottom: 1vh;
}

.step-start .radar {
  margin: 4px auto 2vh;
}

/* On a short screen the illustration is dropped when it would push the start button out of view. */
@media (width < 960px) and (height < 40em) {
  .step-start:has(.notice, .long-heading) .radar {
    display: none;
  }

  .step-start:has(.notice, .long-heading) .brand {
    margin-bottom: 24px;
  }
}

.nickname-form label {
  display: block;
  margin-bottom: 8px;
  font-weight: 600;
}

.nickname-form input {
  width: 100%;
  min-height: 50px;
  padding: 8px 12px;
  border: 1px solid var(--control-border);
  border-radius: var(--field-radius);
  outline-offset: -1px;
  background: var(--surface);
}

.nickname-form input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.nickname-form p:not(:empty) {
  margin-top: 8px;
}

.nickname-form .button-row {
  margin-top: 16px;
}

.field-error {
  color: var(--danger);
  font-size: var(--font-caption);
  font-weight: 600;
}

.category-legend {
  margin-top: 8px;
  padding: 16px;
  font-size: var(--font-secondary);
}

.category-legend ol {
  margin-top: 8px;
}

.category-legend li {
  margin-left: 1.75em;
  padding-block: 2px;
}

.category-legend ::marker {
  color: var(--text-secondary);
  font-weight: 600;
}
