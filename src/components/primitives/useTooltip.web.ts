import { useEffect, useRef } from 'react';
import type { View } from 'react-native';

/** Gives the element of the returned ref the browser's tooltip. react-native-web has no `title` prop. */
export function useTooltip(text: string) {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (ref.current instanceof HTMLElement) {
      ref.current.title = text;
    }
  }, [text]);
  return ref;
}
