import { z } from 'zod';

import type { KeyValueStore } from '../ports/KeyValueStore';
import { parseJson } from './parseJson';

const INDEX_KEY_PREFIX = 'index/';

const entriesSchema = z.array(z.string());

export interface DatePartitionQuery {
  /** Inclusive `YYYY-MM-DD` bounds. */
  firstDate?: string;
  lastDate?: string;
  isDescending: boolean;
}

/** Returns the node that lists `path`, or `undefined` for a collection's root. */
function findParent(path: string): { path: string; entry: string } | undefined {
  const separatorIndex = path.lastIndexOf('/');
  if (separatorIndex < 0) return undefined;
  return { path: path.slice(0, separatorIndex), entry: path.slice(separatorIndex + 1) };
}

/**
 * A tree of sorted string lists with one key per node. `index/fluidEntry` lists years, `index/fluidEntry/2027`
 * lists months, and `index/fluidEntry/2027/01/10` lists record ids. No node grows with the length of the
 * history, so reads and writes cost the same at any age.
 */
export class RecordIndex {
  private readonly cache = new Map<string, readonly string[]>();

  /** `listRecordPaths` returns `<partition>/<id>` for every record. It is called only to repair a corrupt key. */
  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly listRecordPaths: () => string[],
  ) {}

  listEntries(path: string): readonly string[] {
    let entries = this.cache.get(path);
    if (!entries) {
      const json = this.keyValueStore.get(INDEX_KEY_PREFIX + path);
      entries = json === undefined ? [] : (parseJson(json, entriesSchema) ?? this.rebuildEntries(path));
      this.cache.set(path, entries);
    }
    return entries;
  }

  /** Writes parents before children, so an interrupted write leaves at most an entry with no target. */
  addEntry(path: string, addedEntry: string): void {
    const entries = this.listEntries(path);
    if (entries.includes(addedEntry)) return;
    const parent = entries.length === 0 ? findParent(path) : undefined;
    if (parent) this.addEntry(parent.path, parent.entry);
    this.writeEntries(path, [...entries, addedEntry].sort());
  }

  /** Also removes each node that becomes empty, children before parents. */
  removeEntry(path: string, removedEntry: string): void {
    const entries = this.listEntries(path).filter((entry) => entry !== removedEntry);
    if (entries.length > 0) {
      this.writeEntries(path, entries);
      return;
    }
    this.keyValueStore.remove(INDEX_KEY_PREFIX + path);
    this.cache.delete(path);
    const parent = findParent(path);
    if (parent) this.removeEntry(parent.path, parent.entry);
  }

  /** Yields the path of each day below `path`. `datePrefix` is the part of the date that `path` ends with. */
  *iterateDatePartitions(path: string, query: DatePartitionQuery, datePrefix = ''): Generator<string> {
    const entries = this.listEntries(path);
    for (const entry of query.isDescending ? [...entries].reverse() : entries) {
      const prefix = datePrefix === '' ? entry : `${datePrefix}-${entry}`;
      if (query.firstDate !== undefined && prefix < query.firstDate.slice(0, prefix.length)) continue;
      if (query.lastDate !== undefined && prefix > query.lastDate.slice(0, prefix.length)) continue;
      if (prefix.length === 'YYYY-MM-DD'.length) yield `${path}/${entry}`;
      else yield* this.iterateDatePartitions(`${path}/${entry}`, query, prefix);
    }
  }

  clearCache(): void {
    this.cache.clear();
  }

  private rebuildEntries(path: string): string[] {
    const descendants = this.listRecordPaths().filter((recordPath) => recordPath.startsWith(`${path}/`));
    const depth = path.split('/').length;
    const entries = [
      ...new Set(descendants.flatMap((recordPath) => recordPath.split('/')[depth] ?? [])),
    ].sort();
    this.writeEntries(path, entries);
    return entries;
  }

  private writeEntries(path: string, entries: readonly string[]): void {
    this.keyValueStore.set(INDEX_KEY_PREFIX + path, JSON.stringify(entries));
    this.cache.set(path, entries);
  }
}
