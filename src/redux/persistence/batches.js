import { newId } from '../records/collection';
import { pageName, parsePageKey, unfinishedBatches, unfinishedKey } from './keys';
import { ageOf } from './pages';
import { encodePage, paginate } from './pageText';

const ignore = () => {};

const markUnfinished = (storage, batch) => storage.setItem(unfinishedKey(batch), encodePage([]));

async function removeBatch(storage, batch, names) {
  for (const { key } of names) await storage.removeItem(key);
  await storage.removeItem(unfinishedKey(batch));
}

/**
 * Stores records, given by collection, on new pages that all come to count with one last write.
 * Returns those pages. `pause` is awaited between writes.
 */
export async function writeBatch(storage, recordsByCollection, pause) {
  const batch = newId();
  const written = [];
  let isComplete = false;
  try {
    await markUnfinished(storage, batch);
    for (const [collection, all] of Object.entries(recordsByCollection)) {
      const oldestFirst = [...all].sort((a, b) => ageOf(a) - ageOf(b));
      let order = 0;
      for (const records of paginate(collection, oldestFirst)) {
        order = Math.max(order + 1, ageOf(records[0]));
        const name = pageName(collection, order, batch);
        written.push({ name, records });
        await storage.setItem(name.key, encodePage(records));
        await pause();
      }
    }
    isComplete = true;
    await storage.removeItem(unfinishedKey(batch));
    return written;
  } catch (error) {
    const names = written.map(({ name }) => name);
    // Removing the mark may have failed after it took effect, so it is put back first.
    const marked = isComplete ? markUnfinished(storage, batch) : Promise.resolve();
    await marked.then(() => removeBatch(storage, batch, names)).catch(ignore);
    throw error;
  }
}

/**
 * The names of the pages that count, and a function that clears away those of unfinished batches.
 * Whatever that leaves behind still does not count, and is tried again after the next listing.
 */
export async function listPages(storage) {
  const keys = await storage.getAllKeys();
  const unfinished = unfinishedBatches(keys);
  const names = keys.map(parsePageKey).filter(Boolean);

  async function clearUnfinished() {
    for (const batch of unfinished) {
      const leftOver = names.filter(name => name.batch === batch);
      await removeBatch(storage, batch, leftOver).catch(ignore);
    }
  }

  return { names: names.filter(({ batch }) => !unfinished.includes(batch)), clearUnfinished };
}
