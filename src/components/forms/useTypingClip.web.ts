import { useEffect, useRef } from 'react';

function clipToWindow(element: HTMLElement): void {
  const { top, height } = element.getBoundingClientRect();
  if (height > window.innerHeight) {
    element.style.clipPath = `inset(${-top}px 0 calc(100% - ${window.innerHeight - top}px))`;
  }
}

/**
 * Clips the element of the returned ref to the window while the user types in it. Chromium paints thousands of pixels
 * beyond the window to prepare for scrolling, and sorts all of it into layers again on each keystroke.
 */
export function useTypingClip() {
  const ref = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const element = ref.current;
    if (!element) {
      return undefined;
    }
    const listeners = new AbortController();
    const options = { capture: true, signal: listeners.signal };
    const removeClip = () => element.style.removeProperty('clip-path');
    const handleScroll = ({ target }: Event) => {
      // An input also scrolls, when its text is too long for it.
      if (!(target instanceof HTMLInputElement)) {
        removeClip();
      }
    };
    element.addEventListener('input', () => clipToWindow(element), options);
    element.addEventListener('blur', removeClip, options);
    window.addEventListener('resize', removeClip, options);
    window.addEventListener('scroll', handleScroll, options);
    return () => {
      listeners.abort();
      removeClip();
    };
  }, []);
  return ref;
}
