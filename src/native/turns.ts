/** Gives a function that starts each task only once those before it have settled. */
export function createTurns() {
  let last: Promise<unknown> = Promise.resolve();

  return function inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = last.then(task, task);
    last = result;

    return result;
  };
}
