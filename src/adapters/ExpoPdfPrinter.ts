export class ExpoPdfPrinter {}
