import { findCalculator, savedAnswer, savedUnits } from '@turboprop/calculators';
import type { Calculation } from '@turboprop/domain';
import { useLayoutEffect, useMemo } from 'react';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { useConfirm } from '../../components/confirm.tsx';
import { Grow, Row } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { Awaiting, EmptyState } from '../../components/states.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useRecord } from '../../hooks/use-records.ts';
import { FrozenUnits, useUnits } from '../../hooks/use-settings.ts';
import { useTask } from '../../hooks/use-task.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { AnswerView } from './answer/answer-view.tsx';
import { describeSaved, titleOf } from './history-screen.tsx';

function Frozen({ calculation }: { calculation: Calculation }) {
  const units = useUnits();
  const answer = useMemo(() => savedAnswer(calculation), [calculation]);
  if (!answer.success) return <FailureBanner error={answer.error} />;
  const caption = describeSaved(calculation);
  return (
    <FrozenUnits value={savedUnits(calculation, answer.data, units)}>
      <AnswerView answer={answer.data} caption={caption} explain={() => answer} showInputs />
    </FrozenUnits>
  );
}

export function SavedCalculationScreen({ navigation, route }: ScreenProps<'SavedCalculation'>) {
  const { id } = route.params;
  const { records } = useAccount();
  const confirm = useConfirm();
  const deleting = useTask();
  const state = useRecord('calculation', id);
  const calculation = state.result?.success ? state.result.data : undefined;
  useLayoutEffect(() => {
    if (calculation) navigation.setOptions({ title: titleOf(calculation) });
  }, [navigation, calculation]);

  async function remove() {
    const sure = await confirm({
      title: 'Delete this result?',
      message: 'It is removed from every device on your account.',
      confirmLabel: 'Delete result',
      destructive: true,
    });
    if (!sure) return;
    const removed = await deleting.run(() => records.remove('calculation', id));
    if (removed.success) navigation.goBack();
  }

  const footer = calculation && (
    <>
      {deleting.error && <FailureBanner error={deleting.error} />}
      <Row gap="sm">
        <Action kind="danger" label="Delete" busy={deleting.busy} onPress={remove} />
        <Grow>
          <Action
            kind="primary"
            label="Reopen with these inputs"
            disabled={!findCalculator(calculation.kind)}
            onPress={() =>
              navigation.navigate('Calculator', { kind: calculation.kind, savedId: id })
            }
          />
        </Grow>
      </Row>
    </>
  );

  return (
    <Screen footer={footer}>
      <Awaiting state={state}>
        {(found) =>
          found ? (
            <Frozen calculation={found} />
          ) : (
            <EmptyState
              icon="history"
              title="Not in your history"
              message="This result has been deleted, or has not synced to this device yet."
            />
          )
        }
      </Awaiting>
    </Screen>
  );
}
