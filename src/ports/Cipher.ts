export interface Cipher {}
