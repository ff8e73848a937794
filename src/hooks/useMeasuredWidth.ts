import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the width of the view that receives `onLayout`, or 0 before its first layout. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that another one covers reports a width of 0 on the web.
    if (layout.width > 0) {
      setWidth(Math.floor(layout.width));
    }
  }, []);
  return { width, onLayout };
}
