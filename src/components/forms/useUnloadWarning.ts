/** A phone app has no page to unload; see the web implementation. */
export function useUnloadWarning(_isEnabled: boolean): void {}
