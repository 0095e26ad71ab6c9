import type { KeyboardEventHandler } from 'react';

/**
 * Closes only the topmost dialog, unless a dropdown in it takes the key. Mantine's own handler
 * listens on the window, and would also close the drawer under a dialog.
 */
export function createEscapeHandler(close: () => void): KeyboardEventHandler {
  return (event) => {
    if (event.key !== 'Escape') return;
    event.stopPropagation();
    if ((event.target as HTMLElement).dataset.mantineStopPropagation !== 'true') close();
  };
}
