.steps {
  margin: 0;
  padding: 0;
  list-style: none;
}

.step {
  display: flex;
  align-items: center;
  gap: 16px;
  min-height: 64px;
  padding: 8px 12px;
  border-radius: 16px;

  &[aria-current] {
    background: var(--color-success-surface);
  }
}

.marker {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  background: var(--color-surface-muted);
  font-weight: 700;

  [aria-current] > & {
    background: var(--color-surface-inverse);
    color: var(--color-text-inverse);
  }

  &[data-done] {
    background: var(--color-primary-light);
  }
}
