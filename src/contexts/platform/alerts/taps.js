/** Hands taps to a listener, and keeps the last one that comes before anyone listens. */
export function createTaps() {
  const listeners = new Set();
  let waiting = null;

  function report(exposureId) {
    if (!exposureId) return;
    waiting = listeners.size ? null : exposureId;
    listeners.forEach(listener => listener(exposureId));
  }

  function listen(listener) {
    listeners.add(listener);
    report(waiting);
    return () => {
      listeners.delete(listener);
    };
  }

  return { report, listen };
}
