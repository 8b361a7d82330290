import type { Scenario } from './scenario';

export function seedDialysis(_scenario: Scenario): void {}
