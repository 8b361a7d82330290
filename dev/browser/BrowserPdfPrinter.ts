import { FakePdfPrinter } from '../fakes/FakePdfPrinter';

export class BrowserPdfPrinter extends FakePdfPrinter {}
