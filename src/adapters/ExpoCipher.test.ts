import { NodeCipher } from '../../test/support/NodeCipher';
import { ExpoCipher } from './ExpoCipher';

const mockCipher = new NodeCipher();

// The library's own mock returns no data, so Node's crypto stands behind its interface.
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  AESEncryptionKey: { import: async (bytes: Uint8Array) => ({ bytes }) },
  AESSealedData: { fromCombined: (bytes: Uint8Array) => ({ bytes }) },
  getRandomValues: (bytes: Uint8Array) => jest.requireActual('node:crypto').randomFillSync(bytes),
  digest: (algorithm: string, bytes: Uint8Array) =>
    jest.requireActual('node:crypto').webcrypto.subtle.digest(algorithm, bytes),
  aesEncryptAsync: async (plaintext: Uint8Array, key: { bytes: Uint8Array }) => ({
    combined: () => mockCipher.encrypt(plaintext, key.bytes),
  }),
  aesDecryptAsync: (sealed: { bytes: Uint8Array }, key: { bytes: Uint8Array }) =>
    mockCipher.decrypt(sealed.bytes, key.bytes),
}));

const cipher = new ExpoCipher();

it('hashes the UTF-8 bytes of a text with SHA-256', async () => {
  expect([...(await cipher.hashText('é'))]).toEqual([...(await mockCipher.hashText('é'))]);
});

it('decrypts what it encrypted', async () => {
  const key = cipher.createRandomBytes(32);
  expect([...(await cipher.decrypt(await cipher.encrypt(Uint8Array.of(1, 2, 3), key), key))]).toEqual([
    1, 2, 3,
  ]);
});

it('rejects another key', async () => {
  const sealed = await cipher.encrypt(Uint8Array.of(1), cipher.createRandomBytes(32));
  await expect(cipher.decrypt(sealed, cipher.createRandomBytes(32))).rejects.toBeDefined();
});
