export type { SyncProgress } from './exchange.ts';
export * from './record-store.ts';
export { createMemoryStorage, createQueue, type KeyValueStorage } from './storage.ts';
export * from './transport.ts';
export type { Conflict, RefusedRecord, SyncStatus, UnreadableRecord } from './view.ts';
