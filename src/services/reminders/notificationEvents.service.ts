import type { Ports } from '../../ports';

export function registerNotificationHandler(_ports: Ports): void {}
