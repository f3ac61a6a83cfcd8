interface EventBuffer<Event> {
  emit: (event: Event) => void;
  /** Returns a function that unsubscribes. */
  subscribe: (listener: (event: Event) => void) => () => void;
}

/** Delivers each event once, to the newest listener. Without one, it holds the latest event. */
export function createEventBuffer<Event>(): EventBuffer<Event> {
  const listeners = new Set<(event: Event) => void>();
  let pendingEvent: Event | null = null;

  function emit(event: Event) {
    const listener = [...listeners].at(-1);
    pendingEvent = listener ? null : event;
    listener?.(event);
  }

  return {
    emit,
    subscribe(listener) {
      listeners.add(listener);
      if (pendingEvent !== null) emit(pendingEvent);
      return () => void listeners.delete(listener);
    },
  };
}
