import type { Scenario } from './scenario';

export function seedVitals(_scenario: Scenario): void {}
