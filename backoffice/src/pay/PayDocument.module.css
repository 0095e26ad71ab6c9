/* No size: the statement fits the printer's paper, A4 or Letter. */
@page document {
  margin: 14mm;
}

body:has(.sheet) {
  page: document;
}

.sheet {
  background: var(--color-surface);
  font-size: 9pt;

  & + & {
    break-before: page;
  }

  table {
    font-size: inherit;
  }

  :is(th, td) {
    padding: 3px 6px;
    vertical-align: top;
    overflow-wrap: anywhere;
  }

  :is(th, td):first-child {
    padding-left: 0;
  }

  :is(th, td):last-child {
    padding-right: 0;
  }

  tr {
    break-inside: avoid;
  }

  h3 {
    margin: 14px 0 2px;
    font-size: 10pt;
    break-after: avoid;
  }
}

.header {
  display: flex;
  justify-content: space-between;
  gap: 24px;
  margin-bottom: 10px;
  padding-bottom: 12px;
  border-bottom: 2px solid var(--color-text);
  overflow-wrap: anywhere;
}

.lines {
  width: 100%;
  border-collapse: collapse;
  text-align: left;

  :where(th, td) {
    padding: 12px 8px;
  }

  th {
    color: var(--color-text-muted);
    font-weight: 500;
    white-space: nowrap;
  }

  tbody tr {
    border-top: 1px solid var(--color-border);
  }
}

.number {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.amount {
  composes: number;
  font-weight: 600;
}

.payee {
  min-width: 160px;
  font-weight: 600;
}

.caption {
  color: var(--color-text-muted);
}

.date {
  width: 1%;
  white-space: nowrap;
}

.footer {
  display: flex;
  align-items: flex-end;
  justify-content: space-between;
  gap: 32px;
  margin-top: 16px;
  break-inside: avoid;
}

.signature {
  width: 70mm;
  margin-top: 40px;
  padding-top: 4px;
  border-top: 1px solid var(--color-text-muted);
  color: var(--color-text-muted);
}

.totals {
  width: 80mm;
  margin: 0;

  div {
    display: flex;
    justify-content: space-between;
    gap: 12px;
    padding: 2px 0;
  }

  dd {
    margin: 0;
    font-variant-numeric: tabular-nums;
  }

  div:last-child {
    margin-top: 4px;
    padding-top: 6px;
    border-top: 2px solid var(--color-text);
    font-size: 13pt;
    font-weight: 800;
  }
}

@media screen {
  .sheet {
    width: 210mm;
    margin: 24px auto;
    padding: 14mm;
    box-shadow: 0 2px 12px rgb(0 0 0 / 10%);
    content-visibility: auto;
    contain-intrinsic-height: auto 200mm;
  }
}
