import type { z } from 'zod';

/** Returns `undefined` when `json` is malformed or does not match `schema`. */
export function parseJson<Value>(json: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
