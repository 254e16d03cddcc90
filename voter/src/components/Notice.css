.notice {
  display: flex;
  gap: 8px;
  padding: 12px;
  border: 1px solid;
  border-radius: var(--radius);
  font-size: var(--font-caption);
}

.notice strong {
  display: block;
  margin-bottom: 2px;
  font-size: var(--font-secondary);
  font-weight: 600;
  line-height: 1.3;
}

.notice-info {
  border-color: var(--accent-border);
  background: var(--accent-surface);
}

.notice-info .icon {
  color: var(--accent);
}

.notice-warning {
  border-color: var(--warning-border);
  background: var(--warning-surface);
  color: var(--warning-text);
}
