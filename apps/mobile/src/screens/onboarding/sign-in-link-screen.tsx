import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { Stack } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { Words } from '../../components/words.tsx';
import { useAppSelector } from '../../store/store.ts';
import { Brand } from './brand.tsx';
import { useLinkSignIn } from './use-link-sign-in.ts';

/** The link is spent only on a tap, so that a mail scanner's preview leaves it usable. */
export function SignInLinkScreen({ token, onDone }: { token: string; onDone: () => void }) {
  const current = useAppSelector((state) => state.session.user);
  const { busy, error, signIn } = useLinkSignIn(onDone);

  return (
    <Screen
      footer={
        <>
          <Action kind="primary" label="Continue" busy={busy} onPress={() => signIn(token)} />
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
