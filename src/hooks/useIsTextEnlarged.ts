import { useWindowDimensions } from 'react-native';

const ENLARGED_FONT_SCALE = 1.2;

/** Whether the system's text size is too large for controls to share a phone's row in equal halves. */
export function useIsTextEnlarged(): boolean {
  return useWindowDimensions().fontScale >= ENLARGED_FONT_SCALE;
}
