/* Mantine's styles are in a cascade layer, so these rules and CSS modules take precedence. */

body {
  background: var(--color-surface-subtle);
  font-size: var(--mantine-font-size-sm);
}

:focus-visible {
  outline-color: var(--color-primary);
}

/* The delay keeps a quick reload from flickering. */
[aria-busy='true'] {
  opacity: 0.6;
  transition: opacity 150ms 200ms;
}

.mantine-Button-root:not([data-size]) {
  --button-height: 40px;
  --button-padding-x: 20px;
}

.mantine-Input-wrapper[data-variant='filled'] {
  --input-bg: var(--color-surface-muted);
  --input-bd-focus: var(--color-primary);
  --input-padding: 16px;
}

.mantine-Input-wrapper:is([data-size='sm'], :not([data-size])) {
  --input-height: 40px;
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-weight: 600;
}

.mantine-Modal-title,
.mantine-Drawer-title {
  font-size: 18px;
  font-weight: 700;
}

/* Mantine centres the spinner in its transition, which reduced motion turns off. */
.mantine-Button-loader {
  transform: translate(-50%, -50%);
}

/* A toast usually lies over a white card. */
.mantine-Notification-root {
  width: fit-content;
  margin-inline: auto;
  padding-inline: 12px 20px;
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface-inverse);

  :is(.mantine-Notification-description, .mantine-Notification-closeButton:not(:hover)) {
    color: var(--color-text-inverse);
  }
}

.mantine-SegmentedControl-root {
  background: var(--color-surface-muted);
}

.mantine-SegmentedControl-label {
  padding-inline: 12px;
}

.mantine-Tabs-list {
  gap: 8px;
}

.mantine-Tabs-tab {
  height: 32px;
  padding: 0 12px;
  font-size: 13px;
  font-weight: 600;
}

.mantine-Tabs-tab:not([data-active]) {
  background: var(--color-surface-muted);
  color: var(--color-text-muted);

  &:hover {
    background: var(--color-border);
  }
}

.mantine-Table-table {
  --table-border-color: var(--color-border);
  --table-hover-color: var(--color-surface-subtle);
}

/* Only for figures: in text, tabular digits also widen the hyphens. */
td.mantine-datatable-text-align-right {
  font-variant-numeric: tabular-nums;
}

.mantine-Table-th {
  color: var(--color-text-muted);
  font-weight: 500;
  white-space: nowrap;
}

.mantine-datatable {
  --mantine-datatable-border-color: var(--color-border);
  --mantine-datatable-row-border-color: var(--color-border);
  --mantine-datatable-highlight-on-hover-color: var(--color-surface-subtle);
}

/* Keeps the sort icon beside its heading, and right-aligned headings in line with their figures. */
.mantine-datatable-header-cell-sortable-group {
  justify-content: flex-start;

  > :first-child {
    /* The table sets this width inline. */
    width: auto !important;
  }

  &:has(.mantine-datatable-text-align-right) {
    flex-direction: row-reverse;
  }
}

.mantine-Skeleton-root::after {
  background-color: var(--color-border);
}

.mantine-datatable-pagination {
  padding: 12px 8px 4px;
  color: var(--color-text-muted);
}

@media print {
  body {
    background: none;
  }
}
