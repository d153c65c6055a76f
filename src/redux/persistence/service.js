import { createCatalogue } from './catalogue';
import { createChanges } from './changes';
import { createJobs } from './jobs';
import { createPages } from './pages';
import { createProblemReport } from './problems';
import { createReader } from './reader';
import { restoredSlices } from './restore';
import { persistenceChanged, slicesRestored } from './slice';
import { createWriter } from './writer';

// History waits for the first screen to be drawn, unless something asks for it.
const HISTORY_DELAY_MS = 500;

/** Loads saved data into the store, and from then on saves whatever changes in it. */
export function startPersistence(store, { storage, clock, appState }) {
  const corrupt = new Set();
  const catalogue = createCatalogue();
  const pages = createPages(storage, catalogue, collection => corrupt.add(collection));
  const reader = createReader(storage, catalogue, pages);
  const changes = createChanges(store, catalogue, clock);
  const writer = createWriter({ storage, catalogue, pages, reader, changes });
  const jobs = createJobs(storage);
  const report = createProblemReport(store.dispatch, retry);
  let historyTimer = null;
  let historyLoading = null;
  let isStopped = false;

  const status = () => store.getState().persistence;

  const gaps = () => [
    ...reader.problems(),
    ...[...corrupt].map(collection => ({ code: 'corrupt', collection })),
  ];

  function reportProblems() {
    if (!isStopped) report.update([...gaps(), ...writer.problems()]);
  }

  function restore() {
    changes.collect();
    const slices = restoredSlices(store.getState(), catalogue, changes.unsaved);
    changes.expect(slices);
    if (Object.keys(slices).length) store.dispatch(slicesRestored(slices));
  }

  function raise(flag) {
    if (!status()[flag]) store.dispatch(persistenceChanged({ [flag]: true }));
  }

  function planHistory() {
    if (reader.hasSeenAll('exposures')) raise('historyLoaded');
    else if (status().isHistoryWanted || writer.isWaitingForHistory()) loadHistory();
    else historyTimer ??= setTimeout(loadHistory, HISTORY_DELAY_MS);
  }

  async function synchronise() {
    await reader.catchUp();
    restore();
    // Whoever acts on a loaded store must already know what is missing from it.
    reportProblems();
    raise('loaded');
    await writer.saveAll();
    await reader.clearUnfinishedBatches();
    restore();
    reportProblems();
    if (!isStopped) planHistory();
  }

  const requestSync = jobs.coalesced(synchronise);

  // Each page is a job of its own, so input and saving get their turn in between. The store hears
  // after 1, 2, 4, 8… pages: the newest show at once, and all the merging stays linear.
  async function readHistory() {
    let readCount = 0;
    let nextRestore = 1;
    for (const page of reader.unreadHistory()) {
      if (isStopped) return;
      await jobs.run(() => page.status === 'unread' && pages.read(page));
      if (++readCount === nextRestore) {
        nextRestore *= 2;
        await jobs.run(restore);
      }
    }
  }

  function loadHistory() {
    clearTimeout(historyTimer);
    historyTimer = null;
    historyLoading ??= readHistory().then(() => {
      historyLoading = null;
      return isStopped || requestSync();
    });
    return historyLoading;
  }

  async function idle() {
    const isHistoryLeft = () => historyLoading || !(isStopped || reader.hasSeenAll('exposures'));
    while (jobs.isBusy() || isHistoryLeft()) {
      await (jobs.isBusy() ? jobs.whenLastEnds() : loadHistory());
    }
  }

  function retry() {
    reader.retry();
    return requestSync();
  }

  const unsubscribers = [
    store.subscribe(() => {
      const isHistoryDue = historyTimer !== null && status().isHistoryWanted;
      if (isHistoryDue) loadHistory();
      if (changes.hasNews()) requestSync();
    }),
    storage.onChange(key => {
      reader.keyChanged(key);
      requestSync();
    }),
    // Timers stop in the background, and the system may end the app there.
    appState.onChange(retry),
  ];

  store.dispatch((_dispatch, _getState, { services }) => {
    services.persistence = {
      retry,

      /** Resolves, once all that can be read is in the store, to the problems with the rest. */
      async readEverything() {
        retry();
        await idle();
        return gaps();
      },

      /** `plan(state)` returns `{records}` by collection; all are saved and restored, or none. */
      saveTogether: plan =>
        jobs.run(async () => {
          const planned = plan(store.getState());
          await writer.saveTogether(planned.records);
          await synchronise();
          return planned;
        }),
    };
  });

  requestSync();

  return {
    idle,
    stop() {
      isStopped = true;
      unsubscribers.forEach(unsubscribe => unsubscribe());
      clearTimeout(historyTimer);
      report.cancelRetry();
    },
  };
}
