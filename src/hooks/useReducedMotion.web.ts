/** Reanimated's hook would put that library in the first bundle. */
export function useReducedMotion(): boolean {
  return window.matchMedia('(prefers-reduced-motion: reduce)').matches;
}
