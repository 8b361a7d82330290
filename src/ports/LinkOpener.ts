export interface LinkOpener {}
