.table {
  :global(.mantine-datatable-pagination-text) {
    font-size: var(--mantine-font-size-sm);
  }

  &[data-single-page] :global(.mantine-Pagination-root) {
    display: none;
  }
}
