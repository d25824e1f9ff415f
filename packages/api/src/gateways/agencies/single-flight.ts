/** Lets simultaneous callers with the same key share one run of a task. */
export function singleFlight<Result>(): (
  key: string,
  task: () => Promise<Result>,
) => Promise<Result> {
  const running = new Map<string, Promise<Result>>();
  return (key, task) => {
    const result = running.get(key) ?? task().finally(() => running.delete(key));
    running.set(key, result);
    return result;
  };
}
