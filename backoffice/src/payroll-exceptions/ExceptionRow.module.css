.row {
  padding: 12px 0;
  border-top: 1px solid var(--color-border);

  &:last-child {
    padding-bottom: 0;
  }
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr) auto;
  gap: 16px;
  align-items: center;
}
