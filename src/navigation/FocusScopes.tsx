import type { PropsWithChildren } from 'react';

// The native stack and drawer move the focus by themselves.

export function ScreenFocusScope({ children }: PropsWithChildren) {
  return children;
}

export function DrawerFocusScope({ children }: PropsWithChildren<{ onClose: () => void }>) {
  return children;
}
