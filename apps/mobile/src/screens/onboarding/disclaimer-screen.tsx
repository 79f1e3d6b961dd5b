import { DISCLAIMER } from '@turboprop/domain';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { Section, Stack } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { Words } from '../../components/words.tsx';
import { useTask } from '../../hooks/use-task.ts';
import { acceptDisclaimer } from '../../store/session-actions.ts';
import { useAppDispatch } from '../../store/store.ts';
import { Brand } from './brand.tsx';

export function DisclaimerScreen() {
  const dispatch = useAppDispatch();
  const { busy, error, run } = useTask();
  const accept = () => run(() => dispatch(acceptDisclaimer()));
  return (
    <Screen footer={<Action kind="primary" label="I understand" busy={busy} onPress={accept} />}>
      <Stack gap="xl" style={{ flexGrow: 1, justifyContent: 'center' }}>
        <Brand />
        <Stack gap="xs">
          <Words size="title" role="heading" aria-level={1}>
            Turboprop Planner
          </Words>
          <Words tone="note">
            Performance, loading and the best cruise altitude for a twin turboprop.
          </Words>
        </Stack>
        <Section label="Before you start">
          <Words size="heading">{DISCLAIMER}</Words>
          <Words tone="note">
            The bundled tables come from a physics model, not from a flight manual. Terrain is an
            estimate without obstacles, and airport data may be out of date.
          </Words>
        </Section>
        {error && <FailureBanner error={error} />}
      </Stack>
    </Screen>
  );
}
