.card {
  min-width: 0;
  padding: 16px 20px;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
  box-shadow: 0 1px 3px rgb(0 0 0 / 4%);
}

.statGrid {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}

.stat {
  composes: card;
  flex: 1 1 160px;
  min-width: min-content;
  padding: 12px 20px;

  &[data-highlighted] {
    --mantine-color-dimmed: var(--color-text-inverse-muted);
    border-color: transparent;
    background: var(--color-surface-inverse);
    color: var(--color-text-inverse);
  }
}

.statValue {
  font-size: 28px;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.25;
  white-space: nowrap;
}

/* A long caption is truncated instead of widening its card. */
.statCaption {
  contain: inline-size;
  min-height: 1lh;
}
