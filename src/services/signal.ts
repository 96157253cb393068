/** A value that can be read now and followed as it changes. */
export interface Signal<Value> {
  get(): Value;
  subscribe(listener: (value: Value) => void): () => void;
}

export function createSignal<Value>(initial: Value) {
  const listeners = new Set<(value: Value) => void>();
  let value = initial;

  return {
    get: () => value,

    set(next: Value) {
      if (next === value) return;

      value = next;
      listeners.forEach(listener => listener(value));
    },

    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);

      return () => {
        listeners.delete(listener);
      };
    },
  };
}
