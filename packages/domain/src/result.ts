/** The exact words of every refusal to extrapolate. */
export const OUTSIDE_CHARTED_DATA = 'Outside charted data';

/**
 * The refusals that a device acts on: its account has been deleted, or the server no longer has
 * the revision that it gave as `seen`.
 */
export type RefusalCode = 'accountDeleted' | 'historyLost';

/** An expected failure. `message` is always fit to show to a pilot. */
export type Failure =
  | {
      kind: 'outsideChart';
      message: typeof OUTSIDE_CHARTED_DATA;
      /** The second line: names the input and its range. */
      detail: string;
      /** The input at fault, unless a blank cell is the cause. Its range is in stored units. */
      input?: string;
      min?: number;
      max?: number;
    }
  | { kind: 'invalidInput'; message: string; field?: string }
  | { kind: 'noSolution' | 'notFound' | 'storage' | 'offline'; message: string }
  | { kind: 'server' | 'unauthorized'; message: string; status?: number; code?: string };

export interface Refusal {
  success: false;
  error: Failure;
}

export type Result<T> = { success: true; data: T } | Refusal;

export const ok = <T>(data: T): Result<T> => ({ success: true, data });

export const fail = (error: Failure): Refusal => ({ success: false, error });

export const invalid = (message: string, field?: string): Refusal =>
  fail({ kind: 'invalidInput', message, field });

export const outsideChart = (
  detail: string,
  range?: { input: string; min?: number; max?: number },
): Refusal => fail({ kind: 'outsideChart', message: OUTSIDE_CHARTED_DATA, detail, ...range });

/** Whether the server refused for a reason that a device acts on. */
export const refusedAs = (result: Result<unknown>, code: RefusalCode): boolean =>
  !result.success && 'code' in result.error && result.error.code === code;

/** Throws a refusal, for callers to whom one is not expected or ends the run. */
export function dataOf<T>(result: Result<T>): T {
  if (!result.success) throw new Error(result.error.message, { cause: result.error });
  return result.data;
}
