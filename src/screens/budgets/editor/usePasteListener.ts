/** A phone has no paste event. It pastes into the focused field alone. */
export const usePasteListener: (onPaste: (text: string) => boolean) => void = () => {};
