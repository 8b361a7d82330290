import { z } from 'zod';

import type { KeyValueStore } from '../ports/KeyValueStore';
import type { ChangeTracker } from './ChangeTracker';
import { isCollectionName, type CollectionName } from './collections';
import { parseJson } from './parseJson';

export interface RecordReference {
  name: CollectionName;
  id: string;
}

export interface QueuedChange extends RecordReference {
  sequence: number;
}

const boundsSchema = z.object({ head: z.int(), tail: z.int() });

/**
 * A persistent first-in, first-out list of changed records, with one key per entry. An entry is appended
 * before its record is written, so a consumer reads the record's current version and must accept repeats.
 */
export class ChangeQueue {
  /** The `ChangeTracker` topic of this queue. */
  readonly key: string;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly changes: ChangeTracker,
    name: string,
  ) {
    this.key = getQueueKey(name);
  }

  getLength(): number {
    const { head, tail } = this.readBounds();
    return tail - head;
  }

  append({ name, id }: RecordReference): void {
    const { head, tail } = this.readBounds();
    this.keyValueStore.set(`${this.key}/${tail}`, `${name}/${id}`);
    this.writeBounds(head, tail + 1);
  }

  /** Returns the oldest entries without removing them. */
  peek(limit = Infinity): QueuedChange[] {
    const { head, tail } = this.readBounds();
    const entries: QueuedChange[] = [];
    for (let sequence = head; sequence < tail && entries.length < limit; sequence += 1) {
      const [name = '', id = ''] = this.keyValueStore.get(`${this.key}/${sequence}`)?.split('/') ?? [];
      if (isCollectionName(name)) entries.push({ name, id, sequence });
    }
    return entries;
  }

  /** Removes the entries up to and including `lastSequence`. */
  acknowledge(lastSequence: number): void {
    const { head, tail } = this.readBounds();
    const nextHead = Math.min(tail, lastSequence + 1);
    if (nextHead <= head) return;
    this.writeBounds(nextHead, tail);
    for (let sequence = head; sequence < nextHead; sequence += 1) {
      this.keyValueStore.remove(`${this.key}/${sequence}`);
    }
  }

  private readBounds(): z.infer<typeof boundsSchema> {
    this.changes.markRead(this.key);
    const json = this.keyValueStore.get(this.key);
    return (json === undefined ? undefined : parseJson(json, boundsSchema)) ?? { head: 0, tail: 0 };
  }

  private writeBounds(head: number, tail: number): void {
    this.keyValueStore.set(this.key, JSON.stringify({ head, tail }));
    this.changes.markChanged(this.key);
  }
}

export function getQueueKey(name: string): string {
  return `queue/${name}`;
}
