.drawer {
  display: flex;
  flex-direction: column;
}

.drawerBody,
.form {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.drawerBody {
  padding-bottom: 0;
}

/* The buttons and the failure stay in view while a long form scrolls. */
.footer {
  position: sticky;
  bottom: 0;
  z-index: 2;
  margin-top: auto;
  padding: 16px 0 20px;
  border-top: 1px solid var(--color-border);
  background: var(--color-surface);
}

/* A value that cannot be changed must still be legible. */
.form :global(.mantine-Input-input):disabled {
  color: var(--color-text-muted);
  opacity: 1;
}
