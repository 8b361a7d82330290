import type { z } from 'zod';

import type { StoredRecord } from '../../domain/record';

export interface CollectionIndexing<Record> {
  /** Splits the index by an id or an enum value, so that a read can select one group. */
  getGroup?(record: Record): string;
  /** Returns an instant or a calendar date. It orders the records and allows reads by range. */
  getTime?(record: Record): string;
}

export interface Collection<Record extends StoredRecord> extends CollectionIndexing<Record> {
  schema: z.ZodType<Record>;
}

/** A collection with no `indexing` keeps all its ids under one index key, so it must stay small. */
export function defineCollection<Record extends StoredRecord>(
  schema: z.ZodType<Record>,
  indexing: CollectionIndexing<NoInfer<Record>> = {},
): Collection<Record> {
  return { schema, ...indexing };
}
