/** Makes a queue: each task starts when the one before it has settled. */
export function inTurn(): <Value>(
  task: () => Promise<Value>,
) => Promise<Value> {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
