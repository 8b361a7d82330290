import { compareStrings } from '../lib/collections';
import { getCollection, type CollectionName, type RecordOf } from './collections';

export const SINGLE_PARTITION = 'all';

/** Returns the index path that lists `record`, such as `fluidEntry/2027/01/12` or `careContact/all`. */
export function getPartition<Name extends CollectionName>(name: Name, record: RecordOf<Name>): string {
  const { getGroup, getTime } = getCollection(name);
  const groupPath = getGroup ? `${name}/${getGroup(record)}` : name;
  if (!getTime) return getGroup ? groupPath : `${name}/${SINGLE_PARTITION}`;
  const time = getTime(record);
  return `${groupPath}/${time.slice(0, 4)}/${time.slice(5, 7)}/${time.slice(8, 10)}`;
}

/** Sorts in place by `getTime`, then by `updatedAt`, then by id. */
export function sortRecords<Name extends CollectionName>(
  name: Name,
  records: RecordOf<Name>[],
  order: 'oldestFirst' | 'newestFirst' | undefined,
): RecordOf<Name>[] {
  const { getTime } = getCollection(name);
  records.sort(
    (left, right) =>
      (getTime ? compareStrings(getTime(left), getTime(right)) : 0) ||
      compareStrings(left.updatedAt, right.updatedAt) ||
      compareStrings(left.id, right.id),
  );
  return order === 'newestFirst' ? records.reverse() : records;
}
