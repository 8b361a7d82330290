import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { openPreview, type PreviewRequest } from './preview';

/** One state of one screen. The screenshots and the accessibility check both visit every state. */
export interface ScreenState extends PreviewRequest {
  /** The screenshot's file name, starting with the area: `fluid-log-empty`. */
  name: string;
  /** Leads from `path` to the state. */
  prepare?(page: Page): Promise<void>;
}

const STATES_DIRECTORY = path.join(__dirname, '../states');

/** Each file in `e2e/states` exports `states`. */
export function listScreenStates(): ScreenState[] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- tests must be declared synchronously
  return readdirSync(STATES_DIRECTORY).flatMap((file) => require(path.join(STATES_DIRECTORY, file)).states);
}

export async function openScreenState(
  page: Page,
  { name: _name, prepare, ...request }: ScreenState,
  fontScale?: number,
) {
  await openPreview(page, { fontScale, ...request });
  await prepare?.(page);
}
