import { createContext, useContext, useEffect, useRef, useState } from 'react';

export const ActiveFieldContext = createContext(null);

/**
 * Tells the screen which field is being entered, so that it can show the right keys and keep the
 * field in view. A field stays active while the keypad takes the focus from it.
 */
export function useFieldFocus(keys = null) {
  const setActiveField = useContext(ActiveFieldContext);
  const [isActive, setIsActive] = useState(false);
  const input = useRef(null);
  const onKey = useRef(null);
  const [field] = useState({ keys, input, onKey, setIsActive });

  useEffect(
    () => () => setActiveField(active => (active === field ? null : active)),
    [field, setActiveField],
  );

  return { input, onKey, isActive, activate: () => setActiveField(field) };
}
