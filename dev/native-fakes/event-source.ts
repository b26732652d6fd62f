/** One event of a native module. */
export function createEventSource<Payload = void>() {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    addListener(listener: (payload: Payload) => void) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
    emitEvent: (payload: Payload) =>
      listeners.forEach((listener) => listener(payload)),
    getListenerCount: () => listeners.size,
  };
}
