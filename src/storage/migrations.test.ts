import { InMemoryKeyValueStore } from '../../dev/fakes/InMemoryKeyValueStore';
import { migrateStore, NewerSchemaError } from './migrations';

const addSource = (_name: string, record: unknown) => ({ ...(record as object), source: 'app' });

function createStore(version: string, recordJson: string) {
  return new InMemoryKeyValueStore(
    new Map([
      ['meta/schemaVersion', version],
      ['record/fluidEntry/a', recordJson],
    ]),
  );
}

describe('migrateStore', () => {
  it('writes schema version 1 to an empty store', () => {
    const store = new InMemoryKeyValueStore();
    migrateStore(store);
    expect(store.get('meta/schemaVersion')).toBe('1');
  });

  it('applies a pending migration to each record', () => {
    const store = createStore('1', '{"id":"a"}');
    migrateStore(store, [addSource]);
    expect([...store.entries.values()]).toEqual(['2', '{"id":"a","source":"app"}']);
  });

  it('leaves an unreadable record untouched', () => {
    const store = createStore('1', '{"id":');
    migrateStore(store, [addSource]);
    expect(store.get('record/fluidEntry/a')).toBe('{"id":');
  });

  it('refuses a newer schema version without writing', () => {
    const store = createStore('2', '{"id":"a"}');
    expect(() => migrateStore(store)).toThrow(NewerSchemaError);
    expect(store.writtenByteCount).toBe(0);
  });
});
