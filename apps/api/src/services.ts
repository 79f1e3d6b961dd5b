import type { Logger } from 'pino';
import type { Database } from '@turboprop/db';
import type { Config } from './config.ts';

/** What every router is made from. */
export interface Services {
  config: Config;
  /** The address that users reach this server at, without a trailing slash. */
  publicUrl: string;
  db: Database;
  log: Logger;
  now(): Date;
  /** Writes to the operator's terminal, outside the log. */
  print(text: string): void;
}
