import { formatQuantity, quantityParts, scaleOf } from '@turboprop/aero';
import { CONFIRM_SEAT_ABOVE_LB } from '@turboprop/calculators';
import { MAX_ARM_IN, MAX_WEIGHT_LB } from '@turboprop/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Action } from '../../../components/action.tsx';
import { Banner } from '../../../components/banner.tsx';
import { Grow, Row } from '../../../components/layout.tsx';
import { QuantityField } from '../../../components/quantity-field.tsx';
import { Sheet } from '../../../components/sheet.tsx';
import { useUnits } from '../../../hooks/use-settings.ts';

export interface WeightSheetProps {
  title: string;
  holds: 'person' | 'baggage';
  weightLb: number;
  armIn: number;
  /** A seat's own arm. Without one the arm is fixed. */
  stationIn?: number;
  onSet: (weightLb: number, armIn: number) => void;
}

const QUICK_PICKS = {
  person: { lb: [80, 140, 170, 200, 230], kg: [35, 65, 75, 90, 105] },
  baggage: { lb: [25, 50, 100, 200, 300], kg: [10, 25, 50, 100, 150] },
};

/** Asks for the weight in one seat or hold. A quick pick answers in a single tap. */
export function WeightSheet({
  title,
  holds,
  stationIn,
  onSet,
  onClose,
  ...before
}: WeightSheetProps & { onClose: () => void }) {
  const units = useUnits();
  const [weightLb, setWeightLb] = useState(before.weightLb || undefined);
  const [armIn, setArmIn] = useState<number | undefined>(before.armIn);
  const [asking, setAsking] = useState<'weight' | 'confirmation'>();

  function set(lb: number, atIn = armIn) {
    if (atIn === undefined) return;
    onSet(lb, atIn);
    onClose();
  }

  function submit() {
    if (weightLb === undefined) return setAsking('weight');
    const heavy =
      holds === 'person' && weightLb > CONFIRM_SEAT_ABOVE_LB && weightLb !== before.weightLb;
    if (heavy) setAsking('confirmation');
    else set(weightLb);
  }

  const confirming = asking === 'confirmation' && weightLb !== undefined;
  const typed = formatQuantity(weightLb ?? 0, 'weight', units, { round: 'up' });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        confirming ? (
          <>
            <Banner
              tone="caution"
              message={`${typed} is more than ${formatQuantity(CONFIRM_SEAT_ABOVE_LB, 'weight', units, { round: 'down' })} in one seat. Is that right?`}
            />
            <Action kind="primary" label={`Yes, use ${typed}`} onPress={() => set(weightLb)} />
          </>
        ) : (
          <Row>
            {before.weightLb > 0 && (
              <Action label="Empty it" onPress={() => set(0, stationIn ?? before.armIn)} />
            )}
            <Grow>
              <Action kind="primary" label="Set weight" onPress={submit} />
            </Grow>
          </Row>
        )
      }
    >
      <Row gap="xs" wrap role="group" aria-label="Quick picks">
        {QUICK_PICKS[holds][units.weight].map((shown) => {
          const lb = scaleOf('weight', units).store(shown);
          return (
            <Grow key={shown} style={styles.pick}>
              <Action
                label={quantityParts(lb, 'weight', units).value}
                spokenLabel={formatQuantity(lb, 'weight', units)}
                onPress={() => set(lb)}
              />
            </Grow>
          );
        })}
      </Row>
      <Row style={styles.pair}>
        <Grow>
          <QuantityField
            autoFocus
            label="Weight"
            quantity="weight"
            min={0}
            max={MAX_WEIGHT_LB}
            value={weightLb}
            error={asking === 'weight' ? 'Enter a weight' : undefined}
            onChange={(lb) => {
              setWeightLb(lb);
              setAsking(undefined);
            }}
            onSubmitEditing={submit}
          />
        </Grow>
        {stationIn !== undefined && (
          <Grow>
            <QuantityField
              label="Arm"
              quantity="arm"
              min={0}
              max={MAX_ARM_IN}
              value={armIn}
              hint={`Layout: ${formatQuantity(stationIn, 'arm', units)}`}
              onChange={setArmIn}
              onSubmitEditing={submit}
            />
          </Grow>
        )}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, pick: { minWidth: 56 } });
