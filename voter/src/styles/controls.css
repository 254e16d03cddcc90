button,
input {
  color: inherit;
  font: inherit;
}

button {
  border: 0;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
}

button:enabled:active {
  opacity: 0.7;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 50px;
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--surface);
  font-weight: 600;
}

.button-primary {
  border-color: transparent;
  background: var(--primary-button);
  color: var(--primary-button-text);
}

.button:disabled {
  background: var(--surface-muted);
  color: var(--control-border);
  cursor: not-allowed;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.button-row > :last-child {
  flex-grow: 1;
}

.text-button {
  flex: none;
  min-width: var(--target-size);
  max-width: 50%;
  min-height: var(--target-size);
  border-radius: 4px;
  text-align: right;
}

/* A line of text with a text button. The margin lets the button's touch target extend into the gaps. */
.action-line {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-block: -12px;
}

.action-line > p {
  padding-block: 12px;
}

@media (hover: hover) {
  .button:enabled:hover {
    border-color: var(--control-border);
  }

  .button-primary:enabled:hover {
    border-color: transparent;
    background: var(--primary-button-hover);
  }

  .text-button:hover {
    text-decoration: underline;
  }
}
