import type { Scenario } from './scenario';

export function seedAppointments(_scenario: Scenario): void {}
