export interface IdGenerator {
  /** Returns a UUID. */
  createId(): string;
}
