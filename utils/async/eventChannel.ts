export interface EventChannel<Event> {
  emit: (event: Event) => void;
  /** Returns the function that unsubscribes `listener`. */
  subscribe: (listener: (event: Event) => void) => () => void;
}

export function createEventChannel<Event>(): EventChannel<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: event => listeners.forEach(listener => listener(event)),
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
