import type { Scenario } from './scenario';

export function seedReminders(_scenario: Scenario): void {}
