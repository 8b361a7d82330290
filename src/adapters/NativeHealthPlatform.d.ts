// Metro selects the `.ios` or `.android` file, which export the same class.
export { NativeHealthPlatform } from './NativeHealthPlatform.ios';
