export class FakeLinkOpener {}
