import { hasEnded, outranks } from '../records/collection';
import { byCollection } from './collections';

// An exposure keeps its id as it moves from the timer to history.
const idSpaceOf = collection => (collection === 'timer' ? 'exposures' : collection);

export const isLocked = page => page.status === 'unreadable' || page.status === 'newerVersion';

const unreadPage = name => ({
  ...name,
  // 'unread', 'stale' (changed since it was read), 'read', 'unreadable' or 'newerVersion'.
  status: 'unread',
  records: new Map(),
  // Whether its key is known to exist.
  isStored: false,
  // Whether the stored text is corrupt, or uncertain after a failed write.
  needsRewrite: false,
  // The text as read, if it was corrupt, and the text of which a copy has been set aside.
  corruptText: null,
  setAsideText: null,
});

/**
 * What storage is known to hold. A record is written to its new page before it leaves the old
 * one, so several pages may hold a version of it; the catalogue says which of them counts.
 */
export function createCatalogue() {
  const pages = new Map();
  const holders = byCollection(() => new Map());
  const duplicatedIds = byCollection(() => new Set());
  let changedIds = byCollection(() => new Set());

  const holdersOf = (collection, id) => holders[idSpaceOf(collection)].get(id) ?? [];

  function setHolders(collection, record, holding) {
    const space = idSpaceOf(collection);
    if (holding.length) holders[space].set(record.id, holding);
    else holders[space].delete(record.id);
    if (holding.length > 1) duplicatedIds[space].add(record.id);
    else duplicatedIds[space].delete(record.id);
    changedIds[hasEnded(record) ? space : collection].add(record.id);
  }

  function setRecords(page, records) {
    const { collection } = page;
    const others = ({ id }) => holdersOf(collection, id).filter(holder => holder !== page);
    for (const record of page.records.values()) setHolders(collection, record, others(record));
    for (const record of records) setHolders(collection, record, [...others(record), page]);
    page.records = new Map(records.map(record => [record.id, record]));
  }

  // Between equal versions the key decides, so that every tab picks the same page. It also puts
  // history before the timer.
  function homeOf(collection, id) {
    const beats = (page, other) => {
      const [mine, theirs] = [page.records.get(id), other.records.get(id)];
      return outranks(mine, theirs) || (!outranks(theirs, mine) && page.key < other.key);
    };
    return holdersOf(collection, id).reduce(
      (best, page) => (!best || beats(page, best) ? page : best),
      null,
    );
  }

  const where = test => [...pages.values()].filter(test).sort((a, b) => a.order - b.order);

  return {
    setRecords,
    holdersOf,
    homeOf,
    /** Matching pages, oldest first. */
    where,
    pagesOf: collection => where(page => page.collection === collection),
    recordOf: (collection, id) => homeOf(collection, id)?.records.get(id) ?? null,
    duplicatedIds: collection => [...duplicatedIds[collection]],

    /** The page of that name, added as unread if it is new. */
    page(name) {
      if (!pages.has(name.key)) pages.set(name.key, unreadPage(name));
      return pages.get(name.key);
    },

    forget(page) {
      setRecords(page, []);
      pages.delete(page.key);
    },

    /** By collection, the ids on pages that were read or written since the last call. */
    takeChangedIds() {
      const taken = changedIds;
      changedIds = byCollection(() => new Set());
      return taken;
    },
  };
}
