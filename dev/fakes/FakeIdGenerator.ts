import type { IdGenerator } from '../../src/ports/IdGenerator';

/** Creates ascending ids in UUID format. The random prefix separates instances that share a store. */
export class FakeIdGenerator implements IdGenerator {
  private readonly prefix = Math.random().toString(16).slice(2, 10).padEnd(8, '0');
  private idCount = 0;

  createId(): string {
    this.idCount += 1;
    return `${this.prefix}-0000-4000-8000-${this.idCount.toString(16).padStart(12, '0')}`;
  }
}
