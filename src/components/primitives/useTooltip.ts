import { useRef } from 'react';
import type { View } from 'react-native';

/** Only a browser has a pointer that hovers. */
export function useTooltip(_text: string) {
  return useRef<View>(null);
}
