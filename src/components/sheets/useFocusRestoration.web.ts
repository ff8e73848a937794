import { useEffect, useState } from 'react';

/**
 * On unmount, returns the focus to the element that had it before the first render. react-native-web's Modal records
 * that element only after an `autoFocus` input inside it has taken the focus.
 */
export function useFocusRestoration(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      // The modal's focus trap is removed in the same pass, after this cleanup.
      queueMicrotask(() => {
        if (opener instanceof HTMLElement && document.activeElement === document.body) {
          opener.focus({ preventScroll: true });
        }
      });
    },
    [opener],
  );
}
