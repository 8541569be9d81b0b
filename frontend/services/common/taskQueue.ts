type RunInOrder = (resource: object, task: () => Promise<void>) => Promise<void>;

/** Returns a function that starts each task after the previous one on `resource` has ended. */
export function createTaskQueue(): RunInOrder {
  const lastTasks = new WeakMap<object, Promise<void>>();
  return (resource, task) => {
    const result = (lastTasks.get(resource) ?? Promise.resolve()).then(task, task);
    lastTasks.set(resource, result);
    return result;
  };
}
