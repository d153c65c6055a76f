/** Runs jobs one at a time, each with storage to itself, also across browser tabs. */
export function createJobs(storage) {
  let last = Promise.resolve();
  let unfinished = 0;

  function run(job) {
    unfinished++;
    const result = last.then(() => storage.exclusively(job)).finally(() => unfinished--);
    last = result.catch(() => {});
    return result;
  }

  /** A function that queues `job`, unless it is queued already and has yet to start. */
  function coalesced(job) {
    let waiting = null;
    return () => {
      waiting ??= run(() => {
        waiting = null;
        return job();
      });
      return waiting;
    };
  }

  return { run, coalesced, isBusy: () => unfinished > 0, whenLastEnds: () => last };
}
