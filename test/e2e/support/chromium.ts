import type { LaunchOptions } from '@playwright/test';
import { execFileSync } from 'node:child_process';

/** The Chromium on PATH, with no traffic of its own and no name resolution beyond loopback. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: [
      '--disable-background-networking',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
