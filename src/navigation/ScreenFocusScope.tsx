import type { PropsWithChildren } from 'react';

/** A native stack moves the focus by itself. */
export function ScreenFocusScope({ children }: PropsWithChildren) {
  return children;
}
