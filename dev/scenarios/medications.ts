import type { Scenario } from './scenario';

export function seedMedications(_scenario: Scenario): void {}
