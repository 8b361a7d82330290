export interface SecretStore {}
