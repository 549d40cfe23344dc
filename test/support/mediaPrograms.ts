import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

export async function findFreePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Runs a program in a temporary directory until `stop` is called. */
async function startProgram(command: string, args: string[], environment = {}) {
  const cwd = await mkdtemp(path.join(tmpdir(), 'watchround-program-'));
  const child = spawn(command, args, { cwd, env: { ...process.env, ...environment } });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const exit = once(child, 'close');
  return {
    getOutput: () => output,
    async stop() {
      child.kill('SIGKILL');
      await exit;
      await rm(cwd, { recursive: true, force: true });
    },
  };
}

/** coturn with the shipped settings, on loopback only. */
export const startTurnServer = (port: number, secret: string) =>
  startProgram('turnserver', [
    '-c',
    path.resolve('server/config/turnserver.conf'),
    `--static-auth-secret=${secret}`,
    `--listening-port=${port}`,
    '--listening-ip=127.0.0.1',
    '--relay-ip=127.0.0.1',
    '--allow-loopback-peers',
    '--no-tls',
    '--no-dtls',
    '--log-file=stdout',
    '--pidfile=turn.pid',
    '--db=turn.db',
  ]);

/** MediaMTX with the shipped settings, on loopback only. */
export const startMediaMtx = (serverOrigin: string, { apiPort, hlsPort, rtspPort }) =>
  startProgram('mediamtx', [path.resolve('server/config/mediamtx.yml')], {
    MTX_AUTHHTTPADDRESS: `${serverOrigin}/mediamtx/authorize`,
    MTX_APIADDRESS: `127.0.0.1:${apiPort}`,
    MTX_HLSADDRESS: `127.0.0.1:${hlsPort}`,
    MTX_RTSPADDRESS: `127.0.0.1:${rtspPort}`,
  });

const TEST_CAMERA_ARGUMENTS =
  '-re -f lavfi -i testsrc=size=320x180:rate=10 -c:v libx264 -preset ultrafast -tune zerolatency -pix_fmt yuv420p -g 10 -f rtsp -rtsp_transport tcp';

export const startTestCamera = (publishUrl: string) =>
  startProgram('ffmpeg', [...TEST_CAMERA_ARGUMENTS.split(' '), publishUrl]);
