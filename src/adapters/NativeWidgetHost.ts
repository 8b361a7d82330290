export class NativeWidgetHost {}
