import { sessionSchema } from '@turboprop/domain';
import { useTask } from '../../hooks/use-task.ts';
import { publicApi } from '../../services/api-client.ts';
import { changeSession } from '../../store/session-actions.ts';
import { useAppDispatch } from '../../store/store.ts';

/** Spends a magic link's token, and calls `onDone` once the pilot is signed in. */
export function useLinkSignIn(onDone: () => void) {
  const dispatch = useAppDispatch();
  const { busy, error, run } = useTask();
  async function signIn(token: string) {
    const signedIn = await run(async () => {
      const session = await publicApi.call(sessionSchema, 'POST', '/auth/verify', { token });
      return session.success ? dispatch(changeSession(session.data)) : session;
    });
    if (signedIn.success) onDone();
  }
  return { busy, error, signIn };
}
