/** A user's action starts with one of these. Assistive technology sends a click without a pointer or a key. */
const ACTION_EVENT_TYPES = ['keydown', 'pointerdown', 'click'];
const IDLE_TIMEOUT_MS = 50;

function runWhenIdle(callback: () => void): void {
  // Safari has no idle callbacks.
  if ('requestIdleCallback' in window) {
    requestIdleCallback(callback, { timeout: IDLE_TIMEOUT_MS });
  } else {
    setTimeout(callback);
  }
}

/**
 * Calls `callback` once the browser has painted the next frame and is idle. If the user acts before that, it is called
 * ahead of the action's handlers, so that none of them sees the state from before `callback`.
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
  requestAnimationFrame(() => runWhenIdle(runOnce));
}
