/* The actions stay in view while a long page of rows scrolls. */
.bar {
  position: sticky;
  bottom: 16px;
  z-index: 3;
  width: fit-content;
  margin: 12px auto 0;
  padding: 8px 8px 8px 20px;
  border: 1px solid var(--color-border-strong);
  border-radius: var(--mantine-radius-xl);
  background: var(--color-surface);
  box-shadow: var(--mantine-shadow-lg);
}

/* A toast would otherwise cover the bar, and an error toast stays until it is closed. */
body:has(.bar) :global(.mantine-Notifications-root[data-position='bottom-center']) {
  bottom: 80px;
}
