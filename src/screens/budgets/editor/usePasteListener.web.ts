import { useEffect } from 'react';

/** An input would join pasted lines into one, so the text is taken from the event. `onPaste` returns whether it took it. */
export function usePasteListener(onPaste: (text: string) => boolean): void {
  useEffect(() => {
    function handlePaste(event: ClipboardEvent) {
      const text = event.clipboardData?.getData('text/plain');
      if (text && onPaste(text)) {
        event.preventDefault();
      }
    }
    document.addEventListener('paste', handlePaste);
    return () => document.removeEventListener('paste', handlePaste);
  }, [onPaste]);
}
