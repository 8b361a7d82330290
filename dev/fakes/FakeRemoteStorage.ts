export class FakeRemoteStorage {}
