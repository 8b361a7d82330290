export class FakeSecretStore {}
