import type { ChangeTracker } from './ChangeTracker';

export interface SessionValue<Value> {
  key: string;
  defaultValue: Value;
}

export function defineSessionValue<Value>(name: string, defaultValue: Value): SessionValue<Value> {
  return { key: `session/${name}`, defaultValue };
}

/** Observable values that last until the process exits. */
export class SessionState {
  private readonly values = new Map<string, unknown>();

  constructor(private readonly changes: ChangeTracker) {}

  get<Value>({ key, defaultValue }: SessionValue<Value>): Value {
    this.changes.markRead(key);
    return this.values.has(key) ? (this.values.get(key) as Value) : defaultValue;
  }

  set<Value>(definition: SessionValue<Value>, value: NoInfer<Value>): void {
    if (Object.is(this.get(definition), value)) return;
    this.values.set(definition.key, value);
    this.changes.markChanged(definition.key);
  }
}
