export class FakeWatchConnection {}
