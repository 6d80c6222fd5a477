/** Signals that something a screen may show has changed: records, settings or permissions. */
export function createChangeNotifier() {
  const listeners = new Set<() => void>();

  return {
    notifyChange(): void {
      listeners.forEach(listener => listener());
    },

    subscribeToChanges(listener: () => void): () => void {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export type ChangeNotifier = ReturnType<typeof createChangeNotifier>;
