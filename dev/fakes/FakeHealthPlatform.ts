export class FakeHealthPlatform {}
