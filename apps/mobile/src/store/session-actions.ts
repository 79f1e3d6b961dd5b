import { fail, ok, type Result, type Session } from '@turboprop/domain';
import { rememberDisclaimer, rememberSession } from '../services/device.ts';
import {
  disclaimerAccepted,
  sessionChanged,
  tokenChanged,
  type SignedIn,
} from './session-slice.ts';
import type { AppState, AppStore } from './store.ts';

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

/** A new token for the same pilot leaves their screens, and what is typed in them, as they are. */
export const adoptSession =
  ({ user, token }: SignedIn) =>
  (dispatch: AppStore['dispatch'], getState: () => AppState): void => {
    const samePilot = user?.id === getState().session.user?.id;
    dispatch(samePilot ? tokenChanged(token) : sessionChanged({ user, token }));
  };

/** Signs in with a session from the backend, or out with `null`. Records stay on the device. */
export const changeSession =
  (session: Session | null): Action =>
  (dispatch) =>
    stored(rememberSession(session), () =>
      dispatch(adoptSession(session ?? { user: null, token: null })),
    );
