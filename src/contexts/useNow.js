import { useEffect, useReducer } from 'react';
import { useAdapters } from './AdaptersContext';

const msToNextSecond = (now, beatAt) => (((beatAt - now) % 1000) + 1000) % 1000 || 1000;

/** Calls `onBeat` at each whole second before and after `beatAt`, and on return to the app. */
export function useBeat(beatAt, onBeat) {
  const { clock, appState } = useAdapters();
  useEffect(() => {
    if (beatAt === null) return undefined;
    let timeout;
    const wait = () => {
      clearTimeout(timeout);
      timeout = setTimeout(beat, msToNextSecond(clock.now(), beatAt));
    };
    const beat = () => {
      onBeat();
      wait();
    };
    wait();
    const unsubscribe = appState.onChange(beat);
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [beatAt, onBeat, clock, appState]);
}

/** The wall clock, redrawing its caller alone once a second. Null for `beatAt` stops the beat. */
export function useNow(beatAt) {
  const [, redraw] = useReducer(count => count + 1, 0);
  useBeat(beatAt, redraw);
  return useAdapters().clock.now();
}
