.pill {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  height: 40px;
  padding: 0 12px 0 16px;
  border-radius: var(--mantine-radius-xl);
  background: var(--color-surface-muted);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  white-space: nowrap;

  &:hover,
  &[aria-expanded='true'] {
    background: var(--color-border);
  }

  &[data-active] {
    background: var(--color-success-surface);
    box-shadow: inset 0 0 0 1px var(--color-primary);
  }
}

.label {
  display: flex;
  color: var(--color-text-muted);
}

.value {
  max-width: 260px;
  overflow: hidden;
  text-overflow: ellipsis;
}

/* Elsewhere "All" must agree in gender with the label, and makes the report's filters wrap. */
.pill[data-all]:not(:lang(en)) .value {
  display: none;
}
