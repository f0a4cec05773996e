/**
 * @returns {<T>(task: () => Promise<T>) => Promise<T>} Runs each `task` once the previous one has
 *   settled, and returns its result. A task that awaits a later task of the same runner deadlocks.
 */
export function createSerialRunner() {
  let previousTask = Promise.resolve();

  return function runSerially(task) {
    const result = previousTask.then(task);
    // The caller receives the rejection through `result`.
    previousTask = result.catch(() => {});
    return result;
  };
}
