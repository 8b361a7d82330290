export class NativeHealthPlatform {}
