import type { PropsWithChildren } from 'react';
import './GridBody.css';
import { useTypingClip } from './useTypingClip.web';

/** A block, because a flex container would measure every row again on each keystroke. */
export function GridBody({ children }: PropsWithChildren) {
  return (
    <div ref={useTypingClip()} className="grid-body">
      {children}
    </div>
  );
}
