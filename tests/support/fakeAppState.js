export function createFakeAppState(isActive = true) {
  const listeners = new Set();
  return {
    isActive: () => isActive,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setActive(value) {
      if (value === isActive) return;
      isActive = value;
      listeners.forEach(listener => listener(value));
    },
  };
}
