let lock = null;

// A browser refuses while the page is hidden or the battery is low.
const request = () => navigator.wakeLock?.request('screen').catch(() => null);

// Hiding the page releases the lock.
function renew() {
  if (!document.hidden) lock = request();
}

export const keepAwake = {
  activate() {
    lock ??= request();
    document.addEventListener('visibilitychange', renew);
  },
  deactivate() {
    document.removeEventListener('visibilitychange', renew);
    lock?.then(sentinel => sentinel?.release());
    lock = null;
  },
};
