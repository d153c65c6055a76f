import { useCallback, useLayoutEffect, useRef } from 'react';

/** The latest `handler` under one identity, so that its button is not drawn again at each key. */
export function useHandler(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
