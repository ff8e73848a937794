/** A phone has no keyboard shortcuts. */
export const useSearchShortcut: (openSearch: () => void) => void = () => {};

export const SHORTCUT_LABEL: string | undefined = undefined;
