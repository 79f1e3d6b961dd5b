import { sessionSchema } from '@turboprop/domain';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { Stack } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { Words } from '../../components/words.tsx';
import { useTask } from '../../hooks/use-task.ts';
import { publicApi } from '../../services/api-client.ts';
import { changeSession } from '../../store/session-actions.ts';
import { useAppDispatch, useAppSelector } from '../../store/store.ts';
import { Brand } from './brand.tsx';

/** The link is spent only on a tap, so that a mail scanner's preview leaves it usable. */
export function SignInLinkScreen({ token, onDone }: { token: string; onDone: () => void }) {
  const dispatch = useAppDispatch();
  const current = useAppSelector((state) => state.session.user);
  const { busy, error, run } = useTask();

  async function signIn() {
    const signedIn = await run(async () => {
      const session = await publicApi.call(sessionSchema, 'POST', '/auth/verify', { token });
      return session.success ? dispatch(changeSession(session.data)) : session;
    });
    if (signedIn.success) onDone();
  }

  return (
    <Screen
      footer={
        <>
          <Action kind="primary" label="Continue" busy={busy} onPress={signIn} />
          <Action
            kind="quiet"
            label={current ? 'Stay in this account' : 'Get a new link'}
            onPress={onDone}
          />
        </>
      }
    >
      <Stack gap="lg" style={{ flexGrow: 1, justifyContent: 'center' }}>
        <Brand />
        <Words size="title" role="heading" aria-level={1}>
          Finish signing in
        </Words>
        <Words tone="note">
          {current
            ? `You are signed in as ${current.email}. If this link is for another account, the records of this one stay on the device, apart.`
            : 'Continue only if you asked for this link.'}
        </Words>
        {error && <FailureBanner error={error} />}
      </Stack>
    </Screen>
  );
}
