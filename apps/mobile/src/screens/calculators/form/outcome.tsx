import { offersRule, type InputValues } from '@turboprop/calculators';
import { TAKEOFF_RULE_NAMES } from '@turboprop/domain';
import { Action } from '../../../components/action.tsx';
import { FailureBanner, FlagList } from '../../../components/banner.tsx';
import { useConfirm } from '../../../components/confirm.tsx';
import { Section } from '../../../components/layout.tsx';
import { useTask } from '../../../hooks/use-task.ts';
import { useFleet } from '../../aircraft/use-fleet.ts';
import { AnswerView } from '../answer/answer-view.tsx';
import { RunwayBars } from '../answer/runway-bars.tsx';
import { nameOf, type AircraftState } from './aircraft-in-view.tsx';
import { inputAtFault, RefusalBanner } from './refusal-banner.tsx';
import type { CalculationState } from './use-calculation.ts';

interface OutcomeProps {
  calculation: CalculationState;
  aircraft?: AircraftState;
  /** Asks again, with an input that no field sets. */
  onAskWith: (extra: InputValues) => void;
  onEdit: (input: string | undefined) => void;
}

/** Sets the aircraft's rule or, for a bare variant, that of this one calculation. */
function RuleOffer({ aircraft, onAskWith }: Pick<OutcomeProps, 'aircraft' | 'onAskWith'>) {
  const confirm = useConfirm();
  const { save } = useFleet();
  const saving = useTask();
  const takeoffRule = 'accelerateStop';
  async function accept() {
    const config = aircraft?.config;
    const agreed = await confirm({
      title: 'Leave out accelerate-go?',
      message: `After an engine failure just past V1, the aircraft may not climb away. ${config ? `Every takeoff of ${config.name} will be limited by` : 'This takeoff will be limited by'} ${TAKEOFF_RULE_NAMES[takeoffRule].toLowerCase()}.`,
      confirmLabel: 'Change the rule',
    });
    if (!agreed) return;
    if (!config) return onAskWith({ takeoffRule });
    await saving.run(() =>
      save({ ...config, runwayPolicy: { ...config.runwayPolicy, takeoffRule } }),
    );
  }
  return (
    <>
      <Action label="Limit by accelerate-stop" busy={saving.busy} onPress={accept} />
      {saving.error && <FailureBanner error={saving.error} />}
    </>
  );
}

/** An answer, or why there is none and what would do. */
export function Outcome({ calculation, aircraft, onAskWith, onEdit }: OutcomeProps) {
  const { result, otherEnds, reportFlags, explain } = calculation;
  if (!result) return null;
  const offer = <RuleOffer aircraft={aircraft} onAskWith={onAskWith} />;
  if (result.success) {
    const offered = result.data.flags.some(({ code }) => code === 'takeoffRuleOffered');
    return (
      <AnswerView answer={result.data} caption={aircraft && nameOf(aircraft)} explain={explain}>
        {offered && offer}
      </AnswerView>
    );
  }
  return (
    <>
      <RefusalBanner
        error={result.error}
        onEdit={() => onEdit(inputAtFault(result.error))}
        onCapHeadwind={() => onAskWith({ capHeadwind: true })}
      />
      {offersRule(result.error) && offer}
      <FlagList flags={reportFlags} />
      {otherEnds && (
        <Section label="Every runway end">
          <RunwayBars bars={otherEnds} />
        </Section>
      )}
    </>
  );
}
