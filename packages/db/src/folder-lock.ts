import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { realpath, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { StartupError } from './connection.ts';

async function isAbandoned(address: string): Promise<boolean> {
  const socket = connect(address);
  try {
    await once(socket, 'connect');
    return false;
  } catch (error) {
    return ['ECONNREFUSED', 'ENOENT'].includes((error as NodeJS.ErrnoException).code ?? '');
  } finally {
    socket.destroy();
  }
}

/**
 * Keeps other processes out of `folder`, and returns the way to let them in again. The lock is a
 * listening socket: unlike a file, it ends with its process, even after `kill -9` or a power cut.
 */
export async function lockFolder(folder: string): Promise<() => void> {
  const hash = createHash('sha256').update(await realpath(folder));
  const name = `turboprop-${hash.digest('hex').slice(0, 16)}.lock`;
  const address = join(process.platform === 'win32' ? '\\\\.\\pipe' : tmpdir(), name);
  const server = createServer((socket) => socket.destroy()).unref();
  const listen = () => once(server.listen(address), 'listening');
  try {
    await listen();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    if (!(await isAbandoned(address))) {
      throw new StartupError(
        `Another Turboprop Planner is using ${folder}. Stop it, or set DATA_DIR to another folder.`,
      );
    }
    await rm(address, { force: true });
    await listen();
  }
  return () => void server.close();
}
