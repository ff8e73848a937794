import { Platform } from 'react-native';

interface KeyDownEvent {
  key: string;
  ctrlKey: boolean;
  metaKey: boolean;
  preventDefault: () => void;
}

/**
 * Props that give a Pressable hardware keyboard shortcuts on the web. `getKeyHandler` returns the handler for a key,
 * or false to leave the key to the browser.
 */
export function getKeyDownProps(getKeyHandler: (key: string) => (() => void) | false | undefined): object {
  const onKeyDown = (event: KeyDownEvent) => {
    const handleKey = !event.ctrlKey && !event.metaKey && getKeyHandler(event.key);
    if (handleKey) {
      event.preventDefault();
      handleKey();
    }
  };
  return Platform.OS === 'web' ? { onKeyDown } : {};
}
