.shell {
  display: grid;
  grid-template-columns: 240px minmax(0, 1fr);
  min-width: 960px;
  min-height: 100dvh;
  background: linear-gradient(to right, var(--color-surface-inverse) 240px, transparent 0);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100dvh;
  background: var(--color-surface-inverse);
  color: var(--color-text-inverse);
}

.brand {
  padding: clamp(12px, 6dvh - 32px, 22px) 22px clamp(6px, 7dvh - 44px, 18px);
}

.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  padding: 2px 14px;
  overflow-y: auto;
  scrollbar-color: var(--color-surface-inverse-raised) transparent;
}

.sectionTitle {
  padding: clamp(7px, 5dvh - 29px, 18px) 12px 2px;
  color: var(--color-text-inverse-muted);
  font-size: 12px;
  font-weight: 600;
  opacity: 0.75;
}

/* The links share the window's height, and 18 of them fit 720 px without scrolling. */
.link {
  display: flex;
  align-items: center;
  gap: 12px;
  flex: 1 0 28px;
  max-height: 42px;
  padding: 0 12px;
  border-radius: var(--mantine-radius-xl);
  color: var(--color-text-inverse-muted);
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;

  &:hover {
    background: var(--color-surface-inverse-raised);
    color: var(--color-text-inverse);
  }

  &[aria-current='page'] {
    background: var(--color-primary-light);
    color: var(--color-text);
    font-weight: 700;
  }

  &:focus-visible {
    outline: 2px solid var(--color-text-inverse);
  }
}

.account {
  display: flex;
  align-items: center;
  gap: 10px;
  margin: 4px 10px clamp(6px, 4dvh - 22px, 14px);
  padding: 6px 10px;
  border-radius: var(--mantine-radius-md);

  &:hover,
  &[aria-expanded='true'] {
    background: var(--color-surface-inverse-raised);
  }
}

.content {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 24px 32px 32px;
}

.skipLink {
  position: fixed;
  top: 12px;
  left: 14px;
  z-index: 1;
  padding: 10px 20px;
  border-radius: var(--mantine-radius-xl);
  background: var(--color-surface);
  color: var(--color-text);
  font-weight: 600;

  &:not(:focus) {
    translate: 0 -80px;
  }
}

@media print {
  .shell,
  .content {
    display: block;
    min-width: 0;
    min-height: 0;
    padding: 0;
    background: none;
  }

  .sidebar,
  .skipLink {
    display: none;
  }
}
