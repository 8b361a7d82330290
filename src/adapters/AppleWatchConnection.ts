export class AppleWatchConnection {}
