import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import type { Express } from 'express';
import type { Logger } from 'pino';
import {
  StartupError,
  connectEmbedded,
  connectPostgres,
  createDatabase,
  type Connection,
} from '@turboprop/db';
import { createApp } from './app.ts';
import type { Config } from './config.ts';
import { openLog } from './middleware/logging.ts';
import type { Services } from './services.ts';

const SWEEP_MS = 3_600_000;
/** How long requests under way may take to finish at shutdown. */
const DRAIN_MS = 5_000;
/** Longer than proxies keep an idle connection, so that it never closes under their request. */
const KEEP_ALIVE_MS = 65_000;

export interface RunningServer {
  /** Where it listens. Behind a proxy, that is not `services.publicUrl`. */
  url: string;
  app: Express;
  services: Services;
  /** Finishes the requests under way, then closes the database. */
  close(): Promise<void>;
}

export interface ServerOverrides extends Partial<Pick<Services, 'log' | 'now' | 'print'>> {
  connect?(): Promise<Connection>;
}

async function listen(server: Server, { HOST, PORT }: Config): Promise<string> {
  await once(server.listen(PORT, HOST), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      error.code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop the program that has it, or set PORT to another, such as PORT=${PORT + 1}.`
        : `Cannot listen on ${HOST}, port ${PORT} (${error.code}). Check HOST and PORT.`,
    );
  });
  return `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${(server.address() as AddressInfo).port}`;
}

const connectFor = ({ DATABASE_URL, DATA_DIR }: Config, log: Logger) =>
  DATABASE_URL
    ? connectPostgres(DATABASE_URL, (err) => log.warn({ err }, 'Lost a database connection'))
    : connectEmbedded(DATA_DIR);

async function drain(server: Server): Promise<void> {
  const closed = once(server.close(), 'close');
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await closed;
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Takes the port first, since that fails fastest. Early requests wait for the database. */
export async function startServer(
  config: Config,
  overrides: ServerOverrides = {},
): Promise<RunningServer> {
  const { log = openLog(config), now = () => new Date(), print = console.log } = overrides;
  const early: Parameters<RequestListener>[] = [];
  let handle: RequestListener = (req, res) => void early.push([req, res]);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (req, res) => handle(req, res));
  const url = await listen(server, config);

  let connection: Connection | undefined;
  try {
    connection = await (overrides.connect?.() ?? connectFor(config, log));
    const db = createDatabase(connection);
    const services: Services = { config, publicUrl: config.PUBLIC_URL ?? url, db, log, now, print };
    const app = createApp(services);
    await db.removeExpired(now());
    handle = app;
    for (const [req, res] of early.splice(0)) handle(req, res);

    const sweeper = setInterval(() => {
      db.removeExpired(now()).catch((err) => log.warn({ err }, 'Could not remove expired rows'));
    }, SWEEP_MS);
    const close = async () => {
      clearInterval(sweeper);
      await drain(server);
      await db.connection.close();
    };
    return { url, app, services, close };
  } catch (error) {
    server.close().closeAllConnections();
    await connection?.close();
    throw error;
  }
}
