import type { Entitlement } from '../services/entitlement.ts';
import { useAppSelector } from '../store/store.ts';

/** Undefined until it has been read, or when it cannot be. */
export const useEntitlement = (): Entitlement | undefined =>
  useAppSelector(({ status: { entitlement } }) =>
    entitlement?.success ? entitlement.data : undefined,
  );
