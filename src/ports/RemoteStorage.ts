export interface RemoteStorage {}
