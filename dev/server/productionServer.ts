import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { DEV_APP_SECRET } from './services';

export interface ProductionServer {
  origin: string;
  pid: number;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts the built server as a child process on a free port. Its error logs are printed. */
export async function startProductionServer(
  environment: Record<string, string>,
): Promise<ProductionServer> {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'watchround-media-'));
  const defaults = {
    APP_SECRET: DEV_APP_SECRET,
    PUBLIC_URL: 'http://localhost',
    PORT: '0',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'watchround@example.test',
    MEDIA_DIR: mediaDirectory,
  };
  const child = spawn(process.execPath, ['--max-semi-space-size=64', 'server/dist/main.js'], {
    env: { PATH: process.env.PATH, ...defaults, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  const origin = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /listening at (http[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
      if (line.startsWith('{"level":50')) console.error(line);
    });
    void exit.then(([code]) =>
      reject(new Error(`The server exited with code ${code} before it listened`)),
    );
  });

  return {
    origin,
    pid: child.pid!,
    async stop(signal) {
      child.kill(signal);
      const [exitCode] = await exit;
      await rm(mediaDirectory, { recursive: true });
      return exitCode;
    },
  };
}
