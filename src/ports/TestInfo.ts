export interface TestInfo {}
