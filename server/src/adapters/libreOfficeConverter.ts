import { MINUTE } from '@watchround/core/time';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { WordConverter } from '../ports/wordConverter';

const inputFilters = { doc: 'MS Word 97', docx: 'MS Word 2007 XML' };
const MANUAL_PROXY_TYPE = 2;

// By default LibreOffice fetches linked URLs and embeds linked local files.
const renderProfileSettings = ({
  address,
  port,
}: AddressInfo): string => `<?xml version="1.0" encoding="UTF-8"?>
<oor:items xmlns:oor="http://openoffice.org/2001/registry">
  <item oor:path="/org.openoffice.Office.Common/Security/Scripting">
    <prop oor:name="BlockUntrustedRefererLinks" oor:op="fuse"><value>true</value></prop>
    <prop oor:name="DisableMacrosExecution" oor:op="fuse"><value>true</value></prop>
  </item>
  <item oor:path="/org.openoffice.Inet/Settings">
    <prop oor:name="ooInetProxyType" oor:op="fuse"><value>${MANUAL_PROXY_TYPE}</value></prop>
    <prop oor:name="ooInetNoProxy" oor:op="fuse"><value></value></prop>
    <prop oor:name="ooInetHTTPProxyName" oor:op="fuse"><value>${address}</value></prop>
    <prop oor:name="ooInetHTTPProxyPort" oor:op="fuse"><value>${port}</value></prop>
    <prop oor:name="ooInetHTTPSProxyName" oor:op="fuse"><value>${address}</value></prop>
    <prop oor:name="ooInetHTTPSProxyPort" oor:op="fuse"><value>${port}</value></prop>
    <prop oor:name="ooInetFTPProxyName" oor:op="fuse"><value>${address}</value></prop>
    <prop oor:name="ooInetFTPProxyPort" oor:op="fuse"><value>${port}</value></prop>
  </item>
</oor:items>`;

/** The .doc importer probes linked URLs despite `BlockUntrustedRefererLinks`. This proxy drops them. */
async function startBlockingProxy(): Promise<Server> {
  const proxy = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  return proxy;
}

/** Returns the URL of a new user profile inside `workDirectory`. */
async function createProfile(workDirectory: string, proxy: Server): Promise<string> {
  const profileDirectory = path.join(workDirectory, 'profile');
  await mkdir(path.join(profileDirectory, 'user'), { recursive: true });
  await writeFile(
    path.join(profileDirectory, 'user/registrymodifications.xcu'),
    renderProfileSettings(proxy.address() as AddressInfo),
  );
  return pathToFileURL(profileDirectory).href;
}

export function createLibreOfficeConverter({
  command = 'soffice',
  timeoutMs = 2 * MINUTE,
} = {}): WordConverter {
  async function runCommand(
    args: string[],
    workDirectory: string,
  ): Promise<'timeout' | 'converter_missing' | null> {
    // The launcher forks, so the timeout must kill its whole process group.
    const child = spawn(command, args, {
      cwd: workDirectory,
      env: { PATH: process.env.PATH, HOME: workDirectory, TMPDIR: workDirectory },
      stdio: 'ignore',
      detached: true,
    });
    const timer = setTimeout(() => process.kill(-child.pid!, 'SIGKILL'), timeoutMs);
    try {
      const [, signal] = await once(child, 'exit');
      return signal === 'SIGKILL' ? 'timeout' : null;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return 'converter_missing';
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async convert(file, inputFormat, outputFormat) {
      const workDirectory = await mkdtemp(path.join(tmpdir(), 'watchround-word-'));
      const proxy = await startBlockingProxy();
      try {
        const inputName = `contract.${inputFormat}`;
        await writeFile(path.join(workDirectory, inputName), file);
        const problem = await runCommand(
          [
            `-env:UserInstallation=${await createProfile(workDirectory, proxy)}`,
            '--headless',
            `--infilter=${inputFilters[inputFormat]}`,
            '--convert-to',
            outputFormat,
            '--outdir',
            'output',
            inputName,
          ],
          workDirectory,
        );
        if (problem) return { problem };
        // LibreOffice exits with 0 and writes nothing when it cannot read the input.
        const outputPath = path.join(workDirectory, 'output', `contract.${outputFormat}`);
        return existsSync(outputPath)
          ? { file: await readFile(outputPath) }
          : { problem: 'damaged' };
      } finally {
        proxy.close();
        await rm(workDirectory, { recursive: true, maxRetries: 3 });
      }
    },
  };
}
