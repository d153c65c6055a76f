import { mergeRecords, newId, outranks } from '../records/collection';
import { isLocked } from './catalogue';
import { pageName, setAsideKey } from './keys';
import { decodePage, encodePage, paginate } from './pageText';

const recordsOf = page => [...page.records.values()];

export const ageOf = record => Math.floor(record.startedAt ?? record.updatedAt);

/** Reads and writes single pages, and keeps the catalogue in step. Only writing can reject. */
export function createPages(storage, catalogue, onCorrupt) {
  async function read(page) {
    const text = await storage.getItem(page.key).catch(() => undefined);
    // After one failed read, iOS answers that the key does not exist.
    const hasVanished = text === null && page.status === 'unreadable' && page.isStored;
    if (text === undefined || hasVanished) {
      page.status = 'unreadable';
      return;
    }
    const decoded = text === null ? { records: [] } : decodePage(page.collection, text);
    page.isStored = text !== null;
    page.status = decoded.isNewer ? 'newerVersion' : 'read';
    page.corruptText = decoded.isCorrupt ? text : null;
    if (decoded.isCorrupt) {
      page.needsRewrite = true;
      catalogue.setRecords(page, mergeRecords(recordsOf(page), decoded.records));
      onCorrupt(page.collection);
    } else if (!decoded.isNewer) {
      catalogue.setRecords(page, decoded.records);
    }
  }

  // Another tab may have written the page, so every change starts from a fresh read.
  async function openForWriting(page) {
    if (!isLocked(page)) await read(page);
    return !isLocked(page);
  }

  async function write(page, records) {
    if (page.corruptText !== null && page.corruptText !== page.setAsideText) {
      await storage.setItem(setAsideKey(page.key), page.corruptText);
      page.setAsideText = page.corruptText;
    }
    try {
      if (records.length) await storage.setItem(page.key, encodePage(records));
      else await storage.removeItem(page.key);
    } catch (error) {
      // A write that failed may still have happened, or (on iOS) only seem to when read back.
      Object.assign(page, { status: 'stale', needsRewrite: true });
      throw error;
    }
    Object.assign(page, { status: 'read', isStored: true, needsRewrite: false, corruptText: null });
    if (records.length) catalogue.setRecords(page, records);
    else catalogue.forget(page);
  }

  /** Adds records to the collection's last page and beyond. `isRemoved` ids leave that page too. */
  async function append(collection, records, isRemoved) {
    const last = catalogue.pagesOf(collection).at(-1);
    const isOpen = last !== undefined && (await openForWriting(last));
    const merged = new Map(isOpen ? [...last.records].filter(([id]) => !isRemoved(id)) : []);
    for (const record of records) {
      const stored = merged.get(record.id);
      if (!stored || !outranks(stored, record)) merged.set(record.id, record);
    }
    const groups = paginate(collection, merged.values());
    const staying = isOpen ? groups.shift() : null;

    // New pages go first, so that a record that moves is never missing from both.
    let order = last?.order ?? 0;
    for (const group of groups) {
      order = Math.max(order + 1, ageOf(group[0]));
      await write(catalogue.page(pageName(collection, order, newId())), group);
    }
    const isUnchanged = () =>
      staying.length === last.records.size &&
      staying.every(record => last.records.get(record.id) === record);
    if (isOpen && !isUnchanged()) await write(last, staying);
  }

  /** Rewrites a page without the `isRemoved` ids. A locked page is left as it is. */
  async function prune(page, isRemoved) {
    if (!(await openForWriting(page))) return;
    const kept = recordsOf(page).filter(({ id }) => !isRemoved(id));
    if (page.needsRewrite || kept.length < page.records.size) await write(page, kept);
  }

  return { read, append, prune };
}
