import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const TYPESCRIPT = ['--import', 'tsx'];

export function scratchFolder() {
  const path = mkdtempSync(join(tmpdir(), 'isogon-'));
  return { path, remove: () => rmSync(path, { recursive: true, force: true }) };
}

/** With no listener it has nothing, which suits a mirror that must not be needed. */
export async function loopbackServer(
  listener: RequestListener = (_, response) => response.writeHead(404).end(),
) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close().closeAllConnections(),
  };
}

/** Runs one of the project's commands as a user would, with the government's hosts out of reach. */
export async function runScript(script: string, words: string[], settings = {}, stdin = '') {
  const mirror = await loopbackServer();
  const options = {
    env: { ...process.env, UPSTREAM_MIRROR: mirror.url, ...settings },
    maxBuffer: 2 ** 29,
  };
  return new Promise<{ code: number; stdout: string; stderr: string }>((resolve) => {
    execFile(
      process.execPath,
      [...TYPESCRIPT, script, ...words],
      options,
      (error, stdout, stderr) => {
        mirror.close();
        resolve({ code: error ? Number(error.code) || -1 : 0, stdout, stderr });
      },
    ).stdin?.end(stdin || undefined);
  });
}

export const runPackages = (words: string[], settings = {}) =>
  runScript('backend/pipeline/cli.ts', words, settings);

/** For a test's setup, where a failure should stop it. */
export async function buildPackages(words: string[], settings = {}) {
  const result = await runPackages(words, settings);
  if (result.code !== 0) throw new Error(`packages ${words[0]}: ${result.stderr}`);
  return result;
}

/** `npm run backend`, on a free loopback port. */
export async function startBackend(settings: Record<string, string>) {
  const mirror = await loopbackServer();
  const cache = scratchFolder();
  const own = {
    HOST: '127.0.0.1',
    PORT: '0',
    CACHE_DIR: cache.path,
    NMS_CLIENT_ID: '',
    NMS_CLIENT_SECRET: '',
  };
  const backend = spawn(process.execPath, [...TYPESCRIPT, 'backend/server/main.ts'], {
    env: { ...process.env, ...own, UPSTREAM_MIRROR: mirror.url, ...settings },
  });
  const exited = once(backend, 'exit');
  let log = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [backend.stdout, backend.stderr]) {
      stream.on('data', (text) => {
        const address = /backend is at (\S+)/.exec((log += text));
        if (address) resolve(address[1]);
      });
    }
    void exited.then(() => reject(new Error(log)));
  });
  return {
    url,
    pid: backend.pid,
    log: () => log,
    async stop() {
      backend.kill();
      const [code] = await exited;
      mirror.close();
      cache.remove();
      return code;
    },
  };
}
