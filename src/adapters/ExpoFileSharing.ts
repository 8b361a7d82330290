export class ExpoFileSharing {}
