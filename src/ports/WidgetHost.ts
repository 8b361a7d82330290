export interface WidgetHost {}
