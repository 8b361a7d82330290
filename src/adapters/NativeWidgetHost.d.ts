// Metro selects the `.ios` or `.android` file, which export the same class.
export { NativeWidgetHost } from './NativeWidgetHost.ios';
