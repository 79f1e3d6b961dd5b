import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT } from '../../bin/workspace.js';

const LIMITS = { SIGN_IN_LIMIT: '10000', MAGIC_LINK_LIMIT: '10000', REQUEST_LIMIT: '100000' };

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs the built `turboprop serve` on a database of its own. */
export async function startServer(settings = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'turboprop-e2e-'));
  const port = await freePort();
  const child = spawn(process.execPath, [join(ROOT, 'bin/turboprop'), 'serve'], {
    cwd: folder,
    env: { PORT: String(port), DATA_DIR: folder, ...LIMITS, ...settings },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  const links = () => output.match(/http\S+sign-in#token=[\w-]+(?=\s)/g) ?? [];
  async function link(index) {
    while (links().length <= index) {
      if (child.exitCode !== null) throw new Error(`The server stopped:\n${output}`);
      await sleep(25);
    }
    return links()[index];
  }

  return {
    url: `http://127.0.0.1:${port}`,
    /** The one-time link that the server prints when it starts. */
    startLink: await link(0),
    /** Runs `ask`, and returns the sign-in link that it makes the server print. */
    async linkAfter(ask) {
      const index = links().length;
      await ask();
      return link(index);
    },
    async stop() {
      child.kill('SIGINT');
      await once(child, 'exit');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
