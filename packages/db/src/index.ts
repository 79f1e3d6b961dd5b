export { StartupError, type Connection } from './connection.ts';
export * from './database.ts';
export * from './embedded.ts';
export * from './postgres.ts';
export type { Write } from './repositories/record-writes.ts';
