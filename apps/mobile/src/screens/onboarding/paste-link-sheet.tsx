import { z } from 'zod';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { useForm } from '../../components/form.ts';
import { Sheet } from '../../components/sheet.tsx';
import { TextField } from '../../components/text-field.tsx';
import { tokenInLink } from '../../services/link-token.ts';
import { useLinkSignIn } from './use-link-sign-in.ts';

const schema = z.object({
  link: z.string().transform(tokenInLink).pipe(z.string('Paste the whole link from the e-mail')),
});

/** For a link that opens in the wrong place, or arrives on another device. */
export function PasteLinkSheet({ onClose }: { onClose: () => void }) {
  const { busy, error, signIn } = useLinkSignIn(onClose);
  const form = useForm({ initial: { link: '' }, schema, onSubmit: ({ link }) => signIn(link) });
  return (
    <Sheet
      title="Paste a sign-in link"
      onClose={onClose}
      footer={<Action kind="primary" label="Sign in" busy={busy} onPress={form.submitForm} />}
    >
      <TextField
        label="Sign-in link"
        hint="Press and hold the link in the e-mail to copy it."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submitForm}
        {...form.field('link')}
      />
      {error && <FailureBanner error={error} />}
    </Sheet>
  );
}
