import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type CSSProperties, type PropsWithChildren } from 'react';

const scopeStyle: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, outline: 'none' };

/** Moves the keyboard focus into a screen when it is shown: to its start, or to the control that last had it. */
export function ScreenFocusScope({ children }: PropsWithChildren) {
  const scope = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement | null>(null);
  useFocusEffect(
    useCallback(() => {
      const { activeElement } = document;
      if (!scope.current?.contains(activeElement) && !activeElement?.closest('[aria-modal]')) {
        (lastFocused.current?.isConnected ? lastFocused.current : scope.current)?.focus({ preventScroll: true });
      }
    }, []),
  );
  return (
    <div
      ref={scope}
      tabIndex={-1}
      style={scopeStyle}
      onFocus={({ currentTarget, target }) => {
        // React also reports focus inside a sheet, which is rendered outside this element.
        if (currentTarget.contains(target)) {
          lastFocused.current = target;
        }
      }}
    >
      {children}
    </div>
  );
}
