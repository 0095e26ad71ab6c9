.dropzone {
  border: 2px dashed var(--color-border-strong);
  border-radius: 24px;
  background: var(--color-surface);
  cursor: pointer;
  transition:
    background 150ms,
    border-color 150ms;

  &:hover,
  &:focus-within,
  &[data-accept] {
    border-color: var(--color-primary);
    background: var(--color-surface-subtle);
  }
}
