import { createContext, useContext, useState } from 'react';

const NoticeContext = createContext(null);
const NotifyContext = createContext(null);

export const useNotice = () => useContext(NoticeContext);

/** Returns notify({text, undo}); null takes the notice away. */
export const useNotify = () => useContext(NotifyContext);

export function NoticeProvider({ children }) {
  const [notice, notify] = useState(null);
  return (
    <NotifyContext.Provider value={notify}>
      <NoticeContext.Provider value={notice}>{children}</NoticeContext.Provider>
    </NotifyContext.Provider>
  );
}
