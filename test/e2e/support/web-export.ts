import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { REPOSITORY_ROOT } from './paths';

const DEV_PROJECT_ROOT = path.join(REPOSITORY_ROOT, 'dev');

export type WebExport = { directory: string; remove(): Promise<void> };

/** Bundles dev/ for the browser, into a directory of its own so that runs can overlap. */
export async function exportWebApp(): Promise<WebExport> {
  const directory = path.join(DEV_PROJECT_ROOT, 'dist', randomUUID());
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', directory],
    { cwd: DEV_PROJECT_ROOT, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return { directory, remove: () => rm(directory, { recursive: true }) };
}
