import { fail, ok, type Result, type Session } from '@turboprop/domain';
import { noteAccount } from '../services/account-notes.ts';
import { rememberDisclaimer, rememberSession } from '../services/device.ts';
import {
  disclaimerAccepted,
  noteChanged,
  sessionChanged,
  sessionRenewed,
  type SignedIn,
} from './session-slice.ts';
import type { AppState, AppStore } from './store.ts';

type Action = (dispatch: AppStore['dispatch'], getState: () => AppState) => Promise<Result<null>>;

async function stored<T>(write: Promise<T>, then: (written: T) => void): Promise<Result<null>> {
  let written: T;
  try {
    written = await write;
  } catch {
    return fail({
      kind: 'storage',
      message: 'This device could not save that. Free some space and try again.',
    });
  }
  then(written);
  return ok(null);
}

/** For the pilot who is signed in, or else for the first one to sign in on this device. */
export const acceptDisclaimer = (): Action => (dispatch, getState) => {
  const { user, disclaimerAcceptedAt: earlier } = getState().session;
  const now = new Date().toISOString();
  const accepted = { disclaimerAcceptedAt: now };
  const writes = Promise.all([
    earlier ?? rememberDisclaimer(now),
    user && noteAccount(user, accepted),
  ]);
  return stored(writes, () => {
    dispatch(disclaimerAccepted(earlier ?? now));
    dispatch(noteChanged(accepted));
  });
};

/** A new token for the same pilot leaves their screens, and what is typed in them, as they are. */
export const adoptSession =
  ({ user, note, token }: SignedIn) =>
  (dispatch: AppStore['dispatch'], getState: () => AppState): void => {
    const samePilot = user?.id === getState().session.user?.id;
    dispatch((samePilot ? sessionRenewed : sessionChanged)({ user, note, token }));
  };

/** Signs in with a session from the backend, or out with `null`. Records stay on the device. */
export const changeSession =
  (session: Session | null): Action =>
  (dispatch) =>
    stored(rememberSession(session), (note) =>
      dispatch(adoptSession({ user: null, token: null, ...session, note })),
    );
