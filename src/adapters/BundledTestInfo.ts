export class BundledTestInfo {}
