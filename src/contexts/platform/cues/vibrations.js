/** Milliseconds on, off, on and so forth. */
export const VIBRATIONS = {
  leadIn: [40],
  open: [400],
  warning: [150, 150, 150],
  lastSeconds: [40],
  close: [400, 100, 400, 100, 400],
};
