export class ExpoLinkOpener {}
