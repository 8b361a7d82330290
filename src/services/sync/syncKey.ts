import type { Cipher } from '../../ports/Cipher';

const ID_BYTE_COUNT = 8;

export interface SyncKey {
  /** Public. It is part of each file's name. */
  id: string;
  bytes: Uint8Array;
}

function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createRandomId(cipher: Cipher): string {
  return encodeHex(cipher.createRandomBytes(ID_BYTE_COUNT));
}

/** `recoveryCode` is random, so a labeled hash is enough and no slow derivation is needed. */
export async function deriveSyncKey(cipher: Cipher, recoveryCode: string): Promise<SyncKey> {
  const idHash = await cipher.hashText(`renday-sync-key-id-v1:${recoveryCode}`);
  return {
    id: encodeHex(idHash.slice(0, ID_BYTE_COUNT)),
    bytes: await cipher.hashText(`renday-sync-key-v1:${recoveryCode}`),
  };
}
