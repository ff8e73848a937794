/** A phone has no hardware keyboard to listen to; see the web implementation. */
export function useKeyboardShortcuts(_handlers: Record<string, (() => void) | undefined>): void {}
