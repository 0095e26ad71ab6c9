.link {
  display: block;
  width: fit-content;
  border-radius: 4px;
  color: inherit;
  font-weight: 600;
  overflow-wrap: anywhere;
  text-decoration: none;
}

.table {
  transition: opacity 150ms 150ms;

  &[data-outdated] {
    opacity: 0.6;
  }
}
