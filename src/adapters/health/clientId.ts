const CLIENT_ID_PREFIX = 'renday:';

/** The platform's deduplication key for one sample of one record. It is the same on every device. */
export function getClientId(recordId: string, sampleName: string): string {
  return `${CLIENT_ID_PREFIX}${recordId}:${sampleName}`;
}

export function isOwnClientId(clientId: unknown): boolean {
  return typeof clientId === 'string' && clientId.startsWith(CLIENT_ID_PREFIX);
}
