export class WebDavStorage {}
