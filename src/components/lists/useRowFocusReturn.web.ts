import { useEffect, useRef, type Ref } from 'react';
import type { View } from 'react-native';

/**
 * Focuses the button inside the returned ref when its record closes. The element that opened the record no longer
 * exists, because a table turns into dense rows beside a record.
 */
export function useRowFocusReturn(rowKey: string, openKey: string | undefined): Ref<View> {
  const row = useRef<View>(null);
  const previousOpenKey = useRef(openKey);
  useEffect(() => {
    const hasClosed = openKey === undefined && previousOpenKey.current === rowKey;
    previousOpenKey.current = openKey;
    if (hasClosed && document.activeElement === document.body && row.current instanceof HTMLElement) {
      row.current.querySelector('button')?.focus({ preventScroll: true });
    }
  }, [rowKey, openKey]);
  return row;
}
