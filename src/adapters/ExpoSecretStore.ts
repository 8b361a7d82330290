export class ExpoSecretStore {}
