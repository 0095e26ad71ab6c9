.toolbar {
  position: sticky;
  top: 0;
  z-index: 1;
  padding: 16px 32px;
  border-bottom: 1px solid var(--color-border);
  background: var(--color-surface);
}

.notices {
  max-width: 210mm;
  margin: 24px auto;
}

@media print {
  .toolbar,
  .notices,
  :global(.mantine-Notifications-root) {
    display: none;
  }
}
