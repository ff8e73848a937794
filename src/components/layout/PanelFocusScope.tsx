import type { PropsWithChildren } from 'react';

/** A phone has no Escape key, and its screen reader moves the focus by itself. */
export function PanelFocusScope({ children }: PropsWithChildren<{ onClose: () => void }>) {
  return children;
}
