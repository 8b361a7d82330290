export class FakePdfPrinter {}
