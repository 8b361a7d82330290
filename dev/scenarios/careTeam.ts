import type { Scenario } from './scenario';

export function seedCareTeam(_scenario: Scenario): void {}
