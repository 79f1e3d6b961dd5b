import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { useTask } from '../../hooks/use-task.ts';
import { signInWithApple, type AppleOptions } from '../../services/apple-sign-in.ts';
import { changeSession } from '../../store/session-actions.ts';
import { useAppDispatch } from '../../store/store.ts';

export function AppleSignIn({ options }: { options: AppleOptions }) {
  const dispatch = useAppDispatch();
  const { busy, error, run } = useTask();
  const signIn = () =>
    run<unknown>(async () => {
      const session = await signInWithApple(options);
      return session.success && session.data ? dispatch(changeSession(session.data)) : session;
    });
  return (
    <>
      <Action icon="apple" label="Sign in with Apple" busy={busy} onPress={signIn} />
      {error && <FailureBanner error={error} />}
    </>
  );
}
