export interface Locks {
  /** Runs `task` after every earlier task with the same `name` has settled. Not reentrant. */
  runExclusive<Result>(name: string, task: () => Promise<Result>): Promise<Result>;
}

export function createLocks(): Locks {
  const lastTaskByName = new Map<string, Promise<unknown>>();

  return {
    runExclusive(name, task) {
      const lastTask = lastTaskByName.get(name) ?? Promise.resolve();
      const result = lastTask.then(task, task);
      lastTaskByName.set(name, result);
      return result;
    },
  };
}
