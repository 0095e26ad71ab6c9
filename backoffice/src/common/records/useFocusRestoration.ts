import { useEffect, useState } from 'react';

/** Mantine returns the focus when a dialog's `opened` changes, but not when it unmounts. */
export function useFocusRestoration(): void {
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
}
