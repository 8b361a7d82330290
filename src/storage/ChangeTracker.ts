type Listener = () => void;

export interface TrackedResult<Value> {
  value: Value;
  /** Returns true once a topic that was read to compute `value` has changed. */
  isStale(): boolean;
}

/**
 * Records which topics (a collection, a device value, the clock) a function reads and announces changes, so
 * that a screen or a reconciler runs again only when its own inputs change.
 */
export class ChangeTracker {
  private readonly versions = new Map<string, number>();
  private readonly listeners = new Set<Listener>();
  private activeReads: Map<string, number> | undefined;
  private batchDepth = 0;
  /** Added to the version of every topic. */
  private baseVersion = 0;

  readonly subscribe = (listener: Listener): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  markRead(topic: string): void {
    this.activeReads?.set(topic, this.getVersion(topic));
  }

  markChanged(topic: string): void {
    this.versions.set(topic, (this.versions.get(topic) ?? 0) + 1);
    if (this.batchDepth === 0) this.notifyListeners();
  }

  markAllChanged(): void {
    this.baseVersion += 1;
    if (this.batchDepth === 0) this.notifyListeners();
  }

  /** Runs `write` and notifies listeners once, after it returns or throws. */
  runBatch<Result>(write: () => Result): Result {
    this.batchDepth += 1;
    try {
      return write();
    } finally {
      this.batchDepth -= 1;
      if (this.batchDepth === 0) this.notifyListeners();
    }
  }

  trackReads<Value>(read: () => Value): TrackedResult<Value> {
    const outerReads = this.activeReads;
    const reads = new Map<string, number>();
    this.activeReads = reads;
    try {
      return {
        value: read(),
        isStale: () => [...reads].some(([topic, version]) => this.getVersion(topic) !== version),
      };
    } finally {
      this.activeReads = outerReads;
      reads.forEach((version, topic) => outerReads?.set(topic, version));
    }
  }

  private getVersion(topic: string): number {
    return this.baseVersion + (this.versions.get(topic) ?? 0);
  }

  private notifyListeners(): void {
    [...this.listeners].forEach((listener) => listener());
  }
}
