export interface WatchConnection {}
