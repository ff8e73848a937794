import { useState } from 'react';

/** More than fill the tallest screen. */
const INITIAL_ITEM_COUNT = 100;

/**
 * The `data` and `onLoad` of a FlashList that can be long. FlashList takes each of its initial items to be 200 points
 * high until it is near, which makes the scroll bar several times too long. Items added later get the measured height.
 */
export function useStagedItems<TItem>(items: readonly TItem[]) {
  const [isLoaded, setIsLoaded] = useState(false);
  const hasAllItems = isLoaded || items.length <= INITIAL_ITEM_COUNT;
  return { data: hasAllItems ? items : items.slice(0, INITIAL_ITEM_COUNT), onLoad: () => setIsLoaded(true) };
}
