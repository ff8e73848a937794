import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';

/** Whether the window has the desktop layout: permanent sidebar, tables and dialogs. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}

/** The horizontal padding of a screen's content. */
export function useGutter(): number {
  return useIsWide() ? sizes.wideGutter : sizes.gutter;
}
