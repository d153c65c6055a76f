import { createStore, del, get, keys, set } from 'idb-keyval';

const NAME = 'film-exposure-calculator';

// localStorage holds about 5 MB, too little for a long history.
const database = createStore(NAME, 'pages');
const listeners = new Set();
let otherTabs = null;
let hasAskedToPersist = false;

async function announced(key, write) {
  await write;
  otherTabs?.postMessage(key);
  if (hasAskedToPersist) return;
  hasAskedToPersist = true;
  // Otherwise the browser may clear the site's data when it runs short of space.
  navigator.storage?.persist?.().catch(() => {});
}

export const storage = {
  getAllKeys: async () => keys(database),
  getItem: async key => (await get(key, database)) ?? null,
  setItem: async (key, text) => announced(key, set(key, text, database)),
  removeItem: async key => announced(key, del(key, database)),

  /** Runs `job` while no other tab runs one. */
  async exclusively(job) {
    let hasStarted = false;
    try {
      return await navigator.locks.request(NAME, () => {
        hasStarted = true;
        return job();
      });
    } catch (error) {
      if (hasStarted) throw error;
      // There are no locks on plain HTTP from another machine, or where site data is blocked.
      return job();
    }
  },

  /** Calls `listener` with each key that another tab writes or removes. */
  onChange(listener) {
    listeners.add(listener);
    otherTabs ??= new BroadcastChannel(NAME);
    otherTabs.onmessage = ({ data: key }) => listeners.forEach(notify => notify(key));
    return () => {
      listeners.delete(listener);
      if (listeners.size) return;
      otherTabs?.close();
      otherTabs = null;
    };
  },
};
