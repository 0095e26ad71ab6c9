/* Puts the cells' text in line with the card's title. */
.table {
  width: calc(100% + 16px);
  margin-inline: -8px;
}

.figure {
  font-variant-numeric: tabular-nums;
  text-align: right;
}
