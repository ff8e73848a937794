import type { PropsWithChildren } from 'react';
import './GridBody.css';

/** A block, because a flex container would measure every row again on each keystroke. */
export function GridBody({ children }: PropsWithChildren) {
  return <div className="grid-body">{children}</div>;
}
