export class ListenerSet<Args extends unknown[] = []> {
  private readonly listeners = new Set<(...args: Args) => void>();

  get size() {
    return this.listeners.size;
  }

  /** Returns the unsubscribe function. */
  addListener(listener: (...args: Args) => void) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emitEvent(...args: Args) {
    for (const listener of [...this.listeners]) listener(...args);
  }
}
