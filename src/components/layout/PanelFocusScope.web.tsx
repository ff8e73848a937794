import { useEffect, useRef, type CSSProperties, type KeyboardEvent, type PropsWithChildren } from 'react';
import { useFocusRestoration } from '../sheets/useFocusRestoration';

const scopeStyle: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, outline: 'none' };

/** Takes the keyboard focus when a drawer or record pane opens, and closes it on Escape unless the user is typing. */
export function PanelFocusScope({ children, onClose }: PropsWithChildren<{ onClose: () => void }>) {
  const scope = useRef<HTMLDivElement>(null);
  useFocusRestoration();
  useEffect(() => scope.current?.focus({ preventScroll: true }), []);

  function closeOnEscape({ key, target, currentTarget }: KeyboardEvent) {
    // React also reports keys from a sheet, which is rendered outside this element.
    const isOwnControl = target instanceof Element && currentTarget.contains(target);
    if (key === 'Escape' && isOwnControl && !target.matches('input, textarea')) {
      onClose();
    }
  }

  return (
    <div ref={scope} tabIndex={-1} style={scopeStyle} onKeyDown={closeOnEscape}>
      {children}
    </div>
  );
}
