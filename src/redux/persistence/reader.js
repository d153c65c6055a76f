import { listPages } from './batches';
import { isLocked } from './catalogue';
import { COLLECTIONS } from './collections';
import { parsePageKey } from './keys';

const isUnreadHistory = page => page.collection === 'exposures' && page.status === 'unread';

/** Decides which pages to read: at launch, after a failure, and when another tab has written. */
export function createReader(storage, catalogue, pages) {
  const changedKeys = new Set();
  let needsListing = true;
  let hasListingFailed = false;
  let needsRetry = false;
  let clearUnfinished = null;

  async function list() {
    const changed = new Set(changedKeys);
    changedKeys.clear();
    needsListing = false;
    const listing = await listPages(storage).catch(() => null);
    hasListingFailed = !listing;
    if (!listing) {
      changed.forEach(key => changedKeys.add(key));
      return;
    }
    clearUnfinished = listing.clearUnfinished;
    for (const name of listing.names) catalogue.page(name).isStored = true;
    for (const page of catalogue.where(({ key }) => changed.has(key))) page.status = 'stale';
  }

  return {
    /** Reads all that is due, except history that has never been read. */
    async catchUp() {
      const isRetry = needsRetry;
      needsRetry = false;
      if (needsListing) await list();
      const isDue = page =>
        page.status === 'unreadable'
          ? isRetry
          : ['unread', 'stale'].includes(page.status) && !isUnreadHistory(page);
      for (const page of catalogue.where(isDue)) await pages.read(page);
    },

    async clearUnfinishedBatches() {
      await clearUnfinished?.();
      clearUnfinished = null;
    },

    unreadHistory: () => catalogue.where(isUnreadHistory).reverse(),

    keyChanged(key) {
      if (parsePageKey(key)) changedKeys.add(key);
      needsListing = true;
    },

    retry() {
      needsRetry = true;
      needsListing = true;
    },

    /** Whether every version of the collection's records that can be read has been seen. */
    hasSeenAll: collection =>
      !catalogue.pagesOf(collection).some(({ status }) => status === 'unread'),

    problems: () => [
      ...(hasListingFailed ? COLLECTIONS : []).map(collection => ({
        code: 'unreadable',
        collection,
      })),
      ...catalogue.where(isLocked).map(({ status, collection }) => ({ code: status, collection })),
    ],
  };
}
