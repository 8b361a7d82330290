export class StoreBilling {}
