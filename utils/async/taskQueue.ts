export type TaskQueue = <Result>(
  task: () => Promise<Result>
) => Promise<Result>;

/** Runs tasks one at a time, in call order. A rejection reaches only its caller. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}

/**
 * Merges the calls made before `task` starts into one run. The returned promise
 * always belongs to a run that started after the call.
 */
export function coalesceCalls(
  task: () => Promise<void>,
  enqueueTask: TaskQueue = createTaskQueue()
): () => Promise<void> {
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= enqueueTask(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
