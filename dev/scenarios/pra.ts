import type { Scenario } from './scenario';

export function seedPra(_scenario: Scenario): void {}
