export class FakeCipher {}
