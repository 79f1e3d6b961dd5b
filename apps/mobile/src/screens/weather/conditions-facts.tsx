import { planningWind, quantityParts } from '@turboprop/aero';
import type { FieldConditions } from '@turboprop/domain';
import { describeWind } from '@turboprop/weather';
import { Fact } from '../../components/figures.tsx';
import { Stack } from '../../components/layout.tsx';
import { useUnits } from '../../hooks/use-settings.ts';

interface ConditionsFactsProps {
  conditions: FieldConditions;
  headingDeg: number;
  /** The strongest forecast, where that is more than these conditions give. */
  crosswindKt?: number;
}

export function ConditionsFacts({ conditions, headingDeg, crosswindKt }: ConditionsFactsProps) {
  const units = useUnits();
  const wind = planningWind(headingDeg, conditions);
  const knots = (kt: number, round: 'up' | 'down') => quantityParts(kt, 'speed', units, { round });
  return (
    <Stack gap="sm">
      <Fact label="Wind" value={describeWind(conditions)} />
      {wind.headwindKt < -1e-6 ? (
        <Fact label="Tailwind" tone="caution" {...knots(-wind.headwindKt, 'up')} />
      ) : (
        <Fact label="Headwind" {...knots(wind.headwindKt, 'down')} />
      )}
      <Fact label="Crosswind" {...knots(crosswindKt ?? wind.crosswindKt, 'up')} />
      <Fact label="Temperature" {...quantityParts(conditions.oatC, 'temperature', units)} />
      <Fact label="Altimeter" {...quantityParts(conditions.altimeterInHg, 'altimeter', units)} />
    </Stack>
  );
}
