import type { Scenario } from './scenario';

export function seedChecklist(_scenario: Scenario): void {}
