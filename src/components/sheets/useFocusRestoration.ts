/** The phone's modal restores focus by itself; see the web implementation. */
export function useFocusRestoration(): void {}
