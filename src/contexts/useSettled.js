import { useEffect, useState } from 'react';

const PAUSE_MS = 300;

/** `value`, once typing has paused: for work that need not follow every key. */
export function useSettled(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timeout = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timeout);
  }, [value]);
  return settled;
}
