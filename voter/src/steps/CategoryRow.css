.category-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  padding-inline: 16px;
}

.category-name {
  flex: 1 1 7rem;
  padding-block: 8px;
  font-weight: 600;
  line-height: 1.25;
}

.category-name .caption {
  margin-left: 4px;
  white-space: nowrap;
}

.category-number {
  color: var(--text-secondary);
}

.category-skip {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: var(--target-size);
  padding-inline: 8px;
  cursor: pointer;
  user-select: none;
}

.category-skip input {
  width: 1rem;
  height: 1rem;
  accent-color: var(--accent);
  cursor: inherit;
}

.category-skip input:not(:checked) {
  border: 1.5px solid var(--control-border);
  border-radius: 3px;
  appearance: none;
}

.category-skip :checked + span {
  color: var(--accent);
}

.category-row .score {
  justify-content: flex-end;
  min-width: 2.75rem;
}
