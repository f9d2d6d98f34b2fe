import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';

import { REPOSITORY_ROOT } from './paths';

const API_PORT_PATTERN = /Duskway API listening on http:\/\/localhost:(\d+)\n/;

export type ApiServer = {
  url: string;
  /** The mail forwarder's port on 127.0.0.1. */
  smtpPort: number;
  /** Everything on stdout and stderr so far, which includes the mail sink's deliveries. */
  getOutput(): string;
  stop(): Promise<void>;
};

/** The dev server does not print the forwarder's port, so it cannot be given port 0. */
async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the dev server on a temporary database beside DATABASE_URL, and on OS-assigned ports. */
export async function startApiServer(): Promise<ApiServer> {
  const smtpPort = await findFreePort();
  const script = path.join(__dirname, 'run_api_server.py');
  const child = spawn('poetry', ['-P', 'server', 'run', 'python', script], {
    cwd: REPOSITORY_ROOT,
    env: {
      ...process.env,
      PYTHONPATH: REPOSITORY_ROOT,
      API_HOST: '127.0.0.1',
      API_PORT: '0',
      SMTP_PORT: String(smtpPort),
    },
  });
  const exited = once(child, 'close');
  let output = '';

  const port = await new Promise<string>((resolve, reject) => {
    function appendOutput(chunk: Buffer): void {
      output += chunk;
      const match = API_PORT_PATTERN.exec(output);
      if (match) resolve(match[1]);
    }
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    exited.then(() => reject(new Error(`The dev server exited at startup:\n${output}`)), reject);
  });

  return {
    url: `http://127.0.0.1:${port}`,
    smtpPort,
    getOutput: () => output,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
