/** Every user action starts with one of these. Assistive technology sends a click without a pointer or a key. */
const ACTION_EVENT_TYPES = ['keydown', 'pointerdown', 'click', 'blur'];

/**
 * Calls `callback` once the browser has painted the next frame. If the user acts before that, it is called ahead of the
 * action's handlers, so that none of them sees the state from before `callback`.
 */
export function runAfterPaint(callback: () => void): void {
  const pendingCall = new AbortController();
  const { signal } = pendingCall;
  function runOnce() {
    if (!signal.aborted) {
      pendingCall.abort();
      callback();
    }
  }
  ACTION_EVENT_TYPES.forEach(type => window.addEventListener(type, runOnce, { capture: true, signal }));
  requestAnimationFrame(() => setTimeout(runOnce));
}
