import type { Scenario } from './scenario';

export function seedTransplant(_scenario: Scenario): void {}
