import { quantityParts } from '@turboprop/aero';
import { describeCondition, gravestFirst, type PlanSide, type RoutedPlan } from '@turboprop/domain';
import {
  betterRunway,
  lacksCode,
  setCruise,
  setRunway,
  setSurface,
  type RunwayToday,
} from '@turboprop/flight-plan';
import { describeCategory, describeCeiling } from '@turboprop/weather';
import { useMemo, useState } from 'react';
import { Banner } from '../../components/banner.tsx';
import { Action } from '../../components/action.tsx';
import { Fact } from '../../components/figures.tsx';
import { Stack } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { usePerformance } from '../../hooks/use-performance.ts';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import { useSettings, useUnits } from '../../hooks/use-settings.ts';
import { SurfaceSheet } from './surface-sheet.tsx';

interface EndProps extends PlanProps<RoutedPlan> {
  side: PlanSide;
  at: Date;
}

/** A flag's first sentence is its headline. */
function inTwo(text: string) {
  const [message = text, detail] = text.split(/(?<=\.) (.*)/);
  return { message, detail };
}

/** Offers the best runway end, where it is not the chosen one. */
export function RunwayOffer({ plan, side, at, onEdit }: EndProps) {
  const units = useUnits();
  const { climbs } = useSettings();
  const { result } = usePerformance(plan.aircraft);
  const atMs = at.getTime();
  const offer = useMemo(
    () =>
      result?.success &&
      betterRunway(plan, side, { performance: result.data, units, climbs }, new Date(atMs)),
    [plan, side, atMs, result, units, climbs],
  );
  if (!offer) return null;
  const { runway, reason } = offer;
  return (
    <Banner
      tone="note"
      message={`Runway ${runway.ident} is the best at ${plan[side]!.airport.icao}`}
      detail={reason}
      action={{
        label: `Use runway ${runway.ident}`,
        onPress: () => onEdit(setRunway(side, runway)),
      }}
    />
  );
}

/** One end's flags, its surface and its length, with the ways to answer them. */
export function RunwayState({
  plan,
  side,
  today,
  onEdit,
}: Omit<EndProps, 'at'> & { today: RunwayToday }) {
  const units = useUnits();
  const [choosing, setChoosing] = useState(false);
  const { availableFt, lengthSource, condition, conditionSource, sky } = today;
  const actions = {
    surfaceNeeded: { label: 'Say what the surface is', onPress: () => setChoosing(true) },
    antiIce: { label: 'Turn anti-ice on', onPress: () => onEdit(setCruise({ antiIce: true })) },
  };
  return (
    <>
      {gravestFirst([...today.noticeFlags, ...today.weatherFlags]).map(
        ({ level, code, message }) => (
          <Banner
            key={message}
            tone={level}
            {...inTwo(message)}
            action={code === 'surfaceNeeded' || code === 'antiIce' ? actions[code] : undefined}
          />
        ),
      )}
      <Stack gap="sm">
        {sky && <Fact label="Flight category" value={describeCategory(sky)} />}
        {sky && <Fact label="Ceiling" value={describeCeiling(sky)} />}
        <Fact
          label="Distance available"
          tone={lengthSource ? 'caution' : undefined}
          {...quantityParts(availableFt, 'runwayLength', units, { round: 'down' })}
        />
        {lengthSource && <Words size="small">{`Declared by ${lengthSource}`}</Words>}
        <Fact
          label="Surface"
          value={describeCondition(condition)}
          tone={
            lacksCode(condition)
              ? 'danger'
              : condition.surface === 'contaminated'
                ? 'caution'
                : undefined
          }
        />
        <Words size="small">{conditionSource}</Words>
      </Stack>
      <Action
        kind="quiet"
        icon="road-variant"
        label={`Change ${side} surface`}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <SurfaceSheet
          end={plan[side]!}
          onChoose={(chosen) => {
            onEdit(setSurface(side, chosen));
            setChoosing(false);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
