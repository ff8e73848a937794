import { useState } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';

const KEY_STEPS: Record<string, number | undefined> = { ArrowDown: 1, ArrowUp: -1 };

/** Lets the arrow keys in a search field move through `optionCount` results. A new `searchText` returns to the first. */
export function useActiveOption(optionCount: number, searchText: string) {
  const [active, setActive] = useState({ index: 0, searchText });
  const activeIndex = active.searchText === searchText ? Math.min(active.index, optionCount - 1) : 0;
  const onKeyPress = (event: TextInputKeyPressEvent) => {
    const step = KEY_STEPS[event.nativeEvent.key];
    if (step && optionCount > 0) {
      event.preventDefault();
      setActive({ index: (Math.max(activeIndex, 0) + step + optionCount) % optionCount, searchText });
    }
  };
  return { activeIndex: Math.max(activeIndex, 0), onKeyPress };
}
