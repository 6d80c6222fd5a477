export function createEmitter<Payload = void>() {
  const listeners = new Set<(payload: Payload) => void>();

  return {
    hasListeners: () => listeners.size > 0,

    emit(payload: Payload): void {
      [...listeners].forEach(listener => listener(payload));
    },

    subscribe(listener: (payload: Payload) => void): () => void {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
