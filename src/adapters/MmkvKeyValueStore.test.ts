import { MmkvKeyValueStore } from './MmkvKeyValueStore';

// Under Jest, react-native-mmkv uses its own in-memory map but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

function createStore() {
  const store = new MmkvKeyValueStore();
  store.set('first', 'café 💧');
  store.set('second', '2');
  return store;
}

it('returns a stored string', () => {
  expect(createStore().get('first')).toBe('café 💧');
});

it('omits a removed key', () => {
  const store = createStore();
  store.remove('first');
  expect([store.get('first'), store.listKeys()]).toEqual([undefined, ['second']]);
});

it('removes every key on clear', () => {
  const store = createStore();
  store.clear();
  expect(store.listKeys()).toEqual([]);
});
