import { formatQuantity, quantityParts, quantityText, scaleOf } from '@turboprop/aero';
import { CONFIRM_SEAT_ABOVE_LB } from '@turboprop/calculators';
import { MAX_ARM_IN, MAX_WEIGHT_LB } from '@turboprop/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Action } from '../../../components/action.tsx';
import { Banner } from '../../../components/banner.tsx';
import { Choice } from '../../../components/choice.tsx';
import { typedFigure, useForm } from '../../../components/form.ts';
import { Grow, Row } from '../../../components/layout.tsx';
import { NumberField } from '../../../components/number-field.tsx';
import { Sheet } from '../../../components/sheet.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';

type Holds = 'person' | 'baggage';

export interface WeightSheetProps {
  title: string;
  holds: Holds;
  /** A passenger's seat can have bags strapped into it. */
  takesEither?: boolean;
  weightLb: number;
  armIn: number;
  /** A seat's own arm. Without one the arm is fixed. */
  stationIn?: number;
  /** The question to put about an unlikely arm. */
  doubtArm?: (armIn: number) => string | undefined;
  onSet: (weightLb: number, armIn: number, holds: Holds) => void;
}

const QUICK_PICKS = {
  person: { lb: [80, 140, 170, 200, 230], kg: [35, 65, 75, 90, 105] },
  baggage: { lb: [25, 50, 100, 200, 300], kg: [10, 25, 50, 100, 150] },
};

const HOLDS = [
  { value: 'person', label: 'A person' },
  { value: 'baggage', label: 'Bags' },
] as const;

/** Asks for the weight in one seat or hold. A quick pick answers in a single tap. */
export function WeightSheet(props: WeightSheetProps & { onClose: () => void }) {
  const { title, takesEither, stationIn, doubtArm, onSet, onClose, ...before } = props;
  const units = useUnits();
  const [holds, setHolds] = useState(before.holds);
  const [asking, setAsking] = useState<{
    weightLb: number;
    armIn: number;
    doubts: string[];
    about: object;
  }>();
  const armRule = typedFigure('arm', units, { min: 0, max: MAX_ARM_IN, kept: before.armIn });
  const form = useForm({
    initial: {
      weightLb: quantityText(before.weightLb || undefined, 'weight', units),
      armIn: quantityText(before.armIn, 'arm', units),
    },
    schema: z.object({
      weightLb: typedFigure('weight', units, {
        min: 0,
        max: MAX_WEIGHT_LB,
        kept: before.weightLb || undefined,
      }),
      armIn: armRule,
    }),
    onSubmit: ({ weightLb, armIn }): void => check(weightLb, armIn),
  });
  const weight = (lb: number, round: 'up' | 'down') =>
    formatQuantity(lb, 'weight', units, { round });

  function set(weightLb: number, armIn: number) {
    onSet(weightLb, armIn, holds);
    onClose();
  }

  function check(weightLb: number, armIn: number) {
    const isSeat = holds === 'person' || takesEither;
    const isHeavy = isSeat && weightLb > CONFIRM_SEAT_ABOVE_LB && weightLb !== before.weightLb;
    const doubts = [
      isHeavy
        ? `${weight(weightLb, 'up')} is more than ${weight(CONFIRM_SEAT_ABOVE_LB, 'down')} in one seat.`
        : undefined,
      armIn === before.armIn ? undefined : doubtArm?.(armIn),
    ].filter((doubt) => doubt !== undefined);
    if (doubts.length > 0) setAsking({ weightLb, armIn, doubts, about: form.values });
    else set(weightLb, armIn);
  }

  function pick(weightLb: number) {
    const arm = armRule.safeParse(form.values.armIn);
    if (arm.success) check(weightLb, arm.data);
    else void form.submitForm();
  }

  // Any further typing withdraws the question.
  const question = asking?.about === form.values ? asking : undefined;
  const hasMoved = question && question.armIn !== before.armIn;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        question ? (
          <>
            <Banner tone="caution" message={`${question.doubts.join(' ')} Is that right?`} />
            <Action
              kind="primary"
              label={`Yes, use ${weight(question.weightLb, 'up')}${hasMoved ? ` at ${formatQuantity(question.armIn, 'arm', units)}` : ''}`}
              onPress={() => set(question.weightLb, question.armIn)}
            />
          </>
        ) : (
          <Row>
            {before.weightLb > 0 && (
              <Action label="Empty it" onPress={() => set(0, stationIn ?? before.armIn)} />
            )}
            <Grow>
              <Action kind="primary" label="Set weight" onPress={form.submitForm} />
            </Grow>
          </Row>
        )
      }
    >
      {takesEither && (
        <Choice label="In this seat" options={HOLDS} value={holds} onChange={setHolds} />
      )}
      <Row gap="xs" wrap role="group" aria-label="Quick picks">
        {QUICK_PICKS[holds][units.weight].map((shown) => {
          const lb = scaleOf('weight', units).store(shown);
          return (
            <Grow key={shown} style={styles.pick}>
              <Action
                label={quantityParts(lb, 'weight', units).value}
                spokenLabel={formatQuantity(lb, 'weight', units)}
                onPress={() => pick(lb)}
              />
            </Grow>
          );
        })}
      </Row>
      <Row style={styles.pair}>
        <Grow>
          <NumberField
            autoFocus
            label="Weight"
            {...form.field('weightLb')}
            onSubmitEditing={form.submitForm}
          />
        </Grow>
        {stationIn !== undefined && (
          <Grow>
            <NumberField
              label="Arm"
              {...form.field('armIn')}
              hint={`Layout: ${formatQuantity(stationIn, 'arm', units)}`}
              onSubmitEditing={form.submitForm}
            />
          </Grow>
        )}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, pick: { minWidth: 56 } });
