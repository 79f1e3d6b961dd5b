import { fail, ok, type Result, type Session } from '@turboprop/domain';
import { rememberDisclaimer, rememberSession } from '../services/device.ts';
import { disclaimerAccepted, sessionChanged } from './session-slice.ts';
import type { AppStore } from './store.ts';

type Action = (dispatch: AppStore['dispatch']) => Promise<Result<null>>;

async function stored(write: Promise<void>, then: () => void): Promise<Result<null>> {
  try {
    await write;
  } catch {
    return fail({
      kind: 'storage',
      message: 'This device could not save that. Free some space and try again.',
    });
  }
  then();
  return ok(null);
}

export const acceptDisclaimer = (): Action => (dispatch) => {
  const now = new Date().toISOString();
  return stored(rememberDisclaimer(now), () => dispatch(disclaimerAccepted(now)));
};

/** Signs in with a session from the backend, or out with `null`. Records stay on the device. */
export const changeSession =
  (session: Session | null): Action =>
  (dispatch) =>
    stored(rememberSession(session), () => dispatch(sessionChanged(session)));
