import { useEffect } from 'react';

/** Ctrl-K, or Command-K on a Mac. */
export function useSearchShortcut(openSearch: () => void): void {
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent) {
      const isShortcut = (event.ctrlKey || event.metaKey) && !event.shiftKey && event.code === 'KeyK';
      if (!isShortcut) {
        return;
      }
      event.preventDefault();
      // A result would open behind a dialog that is already open.
      if (!document.querySelector('[aria-modal="true"]')) {
        openSearch();
      }
    }
    // A text input stops its key events from bubbling.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [openSearch]);
}

export const SHORTCUT_LABEL: string | undefined = navigator.userAgent.includes('Mac') ? '⌘ K' : 'Ctrl K';
