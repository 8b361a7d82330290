export class FakeWidgetHost {}
