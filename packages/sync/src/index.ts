export type { Choice } from './choices.ts';
export type { SyncOutcome, SyncProgress } from './exchange.ts';
export * from './record-store.ts';
export { createMemoryStorage, createQueue, type KeyValueStorage } from './storage.ts';
export * from './transport.ts';
export type { Conflict, SyncStatus, UnreadableRecord } from './view.ts';
export type { ReadProgress } from './summaries.ts';
