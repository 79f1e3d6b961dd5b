import { authOptionsSchema, emailSchema, type MagicLinkRequest } from '@turboprop/domain';
import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';
import { Action } from '../../components/action.tsx';
import { Banner, FailureBanner } from '../../components/banner.tsx';
import { useForm } from '../../components/form.ts';
import { Card } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { TextField } from '../../components/text-field.tsx';
import { Words } from '../../components/words.tsx';
import { useAsync } from '../../hooks/use-async.ts';
import { useTask } from '../../hooks/use-task.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { publicApi } from '../../services/api-client.ts';
import { useAppSelector } from '../../store/store.ts';
import { AppleSignIn } from './apple-sign-in.tsx';
import { Brand } from './brand.tsx';
import { PasteLinkSheet } from './paste-link-sheet.tsx';

const schema = z.object({ email: emailSchema });
const client = Platform.OS === 'web' ? 'web' : 'phone';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const signedIn = useAppSelector((state) => state.session.token !== null);
  // Apple signs in without leaving this screen, whose address a browser then opens again.
  useEffect(() => {
    if (signedIn) navigation.popTo('Home');
  }, [signedIn, navigation]);
  const knownEmail = useAppSelector((state) => state.session.user?.email);
  const { result } = useAsync(
    useCallback(() => publicApi.call(authOptionsSchema, 'GET', '/auth/options'), []),
  );
  const options = result?.success ? result.data : undefined;
  const [sentTo, setSentTo] = useState<string>();
  const { busy, error, run } = useTask();

  const [pasting, setPasting] = useState(false);

  const form = useForm({
    initial: { email: knownEmail ?? '' },
    schema,
    onSubmit: async ({ email }) => {
      const request: MagicLinkRequest = { email, client };
      const sent = await run(() => publicApi.request('POST', '/auth/magic-link', request));
      setSentTo(sent.success ? request.email : undefined);
    },
  });

  return (
    <Screen>
      <Brand />
      <Card>
        <Words tone="note">No password: we e-mail you a link.</Words>
        <TextField
          label="E-mail address"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          returnKeyType="send"
          {...form.field('email')}
          onSubmitEditing={form.submitForm}
        />
        <Action kind="primary" label="Send sign-in link" busy={busy} onPress={form.submitForm} />
      </Card>
      {error && <FailureBanner error={error} onRetry={form.submitForm} />}
      {sentTo && (
        <Banner
          tone="good"
          message={
            options?.links === 'terminal'
              ? 'Your link is in the server’s terminal'
              : 'Check your e-mail'
          }
          detail={`Open the link for ${sentTo} on this device. It works once.`}
        />
      )}
      {options?.apple && <AppleSignIn options={options.apple} />}
      <Action kind="quiet" label="Paste a sign-in link" onPress={() => setPasting(true)} />
      {pasting && <PasteLinkSheet onClose={() => setPasting(false)} />}
    </Screen>
  );
}
