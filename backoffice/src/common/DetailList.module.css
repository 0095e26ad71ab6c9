.list {
  margin: 0;
  font-size: var(--mantine-font-size-sm);

  > div {
    display: flex;
    justify-content: space-between;
    gap: 16px;
    padding: 8px 0;
  }

  > div + div {
    border-top: 1px solid var(--color-border);
  }

  dt {
    flex: none;
    color: var(--color-text-muted);
  }

  dd {
    margin: 0;
    font-weight: 500;
    overflow-wrap: anywhere;
    text-align: right;
  }
}
