/** Returns a function that starts each task once the one before it has settled. */
export function createSerialRunner(): (task: () => Promise<void>) => Promise<void> {
  let lastTask = Promise.resolve();
  return (task) => (lastTask = lastTask.then(task, task));
}
