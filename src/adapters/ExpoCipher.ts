export class ExpoCipher {}
