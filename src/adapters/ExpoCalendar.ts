export class ExpoCalendar {}
