export interface HealthPlatform {}
