import type { Ports } from '../../ports';

export function registerWidgetHandler(_ports: Ports): void {}
