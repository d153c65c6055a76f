import { createContext, useContext, useEffect, useState } from 'react';

const SHOWN_MS = 10000;

const NoticeContext = createContext(null);
const NotifyContext = createContext(null);

export const useNotice = () => useContext(NoticeContext);

/** Returns notify({text, undo}); null takes the notice away. */
export const useNotify = () => useContext(NotifyContext);

export function NoticeProvider({ children }) {
  const [notice, notify] = useState(null);

  useEffect(() => {
    const timeout = notice && setTimeout(() => notify(null), SHOWN_MS);
    return () => clearTimeout(timeout);
  }, [notice]);

  return (
    <NotifyContext.Provider value={notify}>
      <NoticeContext.Provider value={notice}>{children}</NoticeContext.Provider>
    </NotifyContext.Provider>
  );
}
