export class FakeTestInfo {}
