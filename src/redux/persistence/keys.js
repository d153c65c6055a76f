import { newId } from '../records/collection';
import { COLLECTIONS } from './collections';

const PAGE_KEY = /^(\w+)\/(\d+)\/([\w-]+)$/;
const UNFINISHED = 'unfinished/';

/**
 * A page is one stored value with some of a collection's records. `order` sorts a collection's
 * pages by age. `batch` is random, so a new page cannot land on a key that was never read.
 */
export const pageName = (collection, order, batch) => ({
  key: `${collection}/${order}/${batch}`,
  collection,
  order,
  batch,
});

export function parsePageKey(key) {
  const [, collection, order, batch] = PAGE_KEY.exec(key) ?? [];
  return COLLECTIONS.includes(collection) ? { key, collection, order: Number(order), batch } : null;
}

/** While this key exists, the pages of that batch do not count. */
export const unfinishedKey = batch => `${UNFINISHED}${batch}`;

export const unfinishedBatches = keys =>
  keys.filter(key => key.startsWith(UNFINISHED)).map(key => key.slice(UNFINISHED.length));

export const setAsideKey = key => `set-aside/${key}/${newId()}`;
