import { openRecordStore, type RecordStore } from '@turboprop/sync';
import { randomUUID } from 'expo-crypto';
import { recordStorage } from './record-storage';

/** An account's records on this device. */
export const openRecords = (userId: string): RecordStore =>
  openRecordStore({ storage: recordStorage, userId, newId: randomUUID, now: () => Date.now() });
