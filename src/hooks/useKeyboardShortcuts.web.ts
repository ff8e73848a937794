import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

/** Runs the handler of a pressed key, named in lower case, while the screen is in front and nobody is typing. */
export function useKeyboardShortcuts(handlers: Record<string, (() => void) | undefined>): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const handleKeyDown = (event: KeyboardEvent) => {
      const handler = handlers[event.key.toLowerCase()];
      const isTyping = event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
      const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
      if (handler && !isTyping && !hasModifier && !event.repeat && !document.querySelector('[aria-modal="true"]')) {
        event.preventDefault();
        handler();
      }
    };
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, [handlers, isFocused]);
}
