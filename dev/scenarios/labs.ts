import type { Scenario } from './scenario';

export function seedLabs(_scenario: Scenario): void {}
