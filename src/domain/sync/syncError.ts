export type SyncFailureReason =
  | 'unreachable'
  | 'wrongPassword'
  | 'forbidden'
  | 'storageFull'
  | 'badAddress'
  | 'serverError'
  | 'wrongCode'
  | 'newerVersion'
  | 'secretsMissing'
  | 'deviceError';

export class SyncError extends Error {
  constructor(
    readonly reason: SyncFailureReason,
    message: string,
  ) {
    super(message);
  }
}

/** Any error that is not a `SyncError` comes from the phone's storage, keychain or cipher. */
export function getFailureReason(error: unknown): SyncFailureReason {
  return error instanceof SyncError ? error.reason : 'deviceError';
}
