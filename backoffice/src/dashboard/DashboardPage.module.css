.columns {
  display: grid;
  gap: 16px;

  @media (width >= 1100px) {
    grid-template-columns: minmax(0, 2fr) minmax(340px, 1fr);
  }
}
