/** A value that changes too often for React: the map listens to it directly. */
export interface Feed<Value> {
  get(): Value;
  subscribe(listener: () => void): () => void;
}

export interface WritableFeed<Value> extends Feed<Value> {
  set(value: Value): void;
}

export function createFeed<Value>(initial: Value): WritableFeed<Value> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      if (value === current) return;
      current = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function isFeed<Value extends object>(source: Value | Feed<Value>): source is Feed<Value> {
  return "subscribe" in source;
}

export function valueOf<Value extends object>(source: Value | Feed<Value>): Value {
  return isFeed(source) ? source.get() : source;
}

/** Listens to those of the sources that are feeds, until the returned function is called. */
export function watch(sources: readonly object[], listener: () => void): () => void {
  const stops = sources.flatMap((source) => (isFeed(source) ? [source.subscribe(listener)] : []));
  return () => stops.forEach((stop) => stop());
}
