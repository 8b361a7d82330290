import { z } from 'zod';

import { instantSchema } from '../record';

export const MAX_FILE_SIZE_MB = 100;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;

/** Why a file cannot be restored. */
export type FileProblem =
  | { cause: 'tooLarge' | 'unreadable' | 'incomplete' | 'notAnExport' | 'newerVersion' }
  | { cause: 'invalidHeader'; field: string }
  | { cause: 'unknownCollection'; collection: string }
  /** `position` counts from 1. `field` is a dotted path, and is empty when the record is not an object. */
  | { cause: 'invalidRecord'; collection: string; position: number; id?: string; field: string };

export class InvalidFileError extends Error {
  constructor(readonly problem: FileProblem) {
    super(`file cannot be restored: ${JSON.stringify(problem)}`);
  }
}

/** The members that an export of every schema version has. */
const headerSchema = z.object({
  schemaVersion: z.int().min(1),
  exportedAt: instantSchema,
  records: z.looseObject({}),
});

const collectionsSchema = z.record(z.string(), z.custom<unknown[]>(Array.isArray).nullable());

export interface ExportFile {
  schemaVersion: number;
  exportedAt: string;
  /** The unvalidated records, by collection name. */
  records: Map<string, unknown[]>;
}

function parseJsonText(text: string): unknown {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  try {
    return JSON.parse(json);
  } catch {
    const isExportFragment = json === '' || json.includes('"exportedAt"');
    throw new InvalidFileError({ cause: isExportFragment ? 'incomplete' : 'notAnExport' });
  }
}

function parseHeader(content: unknown): z.infer<typeof headerSchema> {
  const hasMembers =
    typeof content === 'object' &&
    content !== null &&
    Object.keys(headerSchema.shape).every((name) => name in content);
  if (!hasMembers) throw new InvalidFileError({ cause: 'notAnExport' });

  const result = headerSchema.safeParse(content);
  if (result.success) return result.data;
  throw new InvalidFileError({ cause: 'invalidHeader', field: String(result.error.issues[0]?.path[0]) });
}

/** Throws `InvalidFileError` unless `text` is an export whose `schemaVersion` is at most `maxSchemaVersion`. */
export function parseExportFile(text: string, maxSchemaVersion: number): ExportFile {
  const header = parseHeader(parseJsonText(text));
  if (header.schemaVersion > maxSchemaVersion) throw new InvalidFileError({ cause: 'newerVersion' });

  const { data: collections } = collectionsSchema.safeParse(header.records);
  if (!collections) throw new InvalidFileError({ cause: 'notAnExport' });
  const entries = Object.entries(collections).map(([name, records]) => [name, records ?? []] as const);
  return { ...header, records: new Map(entries) };
}
