import { formatQuantity } from '@turboprop/aero';
import { isRouted } from '@turboprop/domain';
import { briefingOf, chooseAirport, isWeighed, setCruise } from '@turboprop/flight-plan';
import type { Performance } from '@turboprop/tables';
import { useState } from 'react';
import { Card } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import { useUnits } from '../../hooks/use-settings.ts';
import { AirportSheet } from '../airports/airport-sheet.tsx';
import type { Ranked } from '../cruise-altitude/use-ranked.ts';
import { describeWinds, WindsForm } from '../cruise-altitude/winds-form.tsx';
import { PastedPages } from '../weather/pasted-pages.tsx';
import { TripTiles } from './trip-tiles.tsx';
import { loadedLb, WeightForm } from './weight-form.tsx';

const SOURCES = { none: 'None', typed: 'Typed', forecast: 'Forecast', sample: 'Sample' };
const ENDS = {
  departure: { label: 'From', name: 'Departure airport' },
  arrival: { label: 'To', name: 'Destination airport' },
} as const;

interface TripInputsProps extends PlanProps {
  performance: Performance | undefined;
  ranked: Ranked | undefined;
  aloft: boolean;
}

/** The two airports, the weight and the winds. */
export function TripInputs({ plan, onEdit, performance, ranked, aloft }: TripInputsProps) {
  const units = useUnits();
  const [asked, setAsked] = useState<keyof typeof ENDS | 'weight' | 'winds'>();
  const close = () => setAsked(undefined);
  const open = asked ?? (isRouted(plan) && !isWeighed(plan) ? 'weight' : undefined);
  const panel = (part: 'weight' | 'winds') => ({
    expanded: open === part,
    onPress: () => setAsked(open === part ? undefined : part),
  });
  const zeroFuelLb = plan.roughZeroFuelLb ?? (performance && loadedLb(plan, performance));
  const weightLb =
    zeroFuelLb && zeroFuelLb + (ranked?.trip.fuelLb ?? (aloft ? 0 : plan.load.fuelLb));
  const winds = briefingOf(plan)?.winds;
  const source = ranked?.trip.air.source ?? (plan.cruise.winds ? 'typed' : undefined);

  return (
    <>
      <TripTiles
        tiles={[
          ...(['departure', 'arrival'] as const).map((side) => ({
            label: ENDS[side].label,
            value: plan[side]?.airport.icao,
            spokenLabel: ENDS[side].name,
            onPress: () => setAsked(side),
          })),
          {
            label: (plan.aircraft.registration || plan.aircraft.name).slice(0, 12),
            value: weightLb ? formatQuantity(weightLb, 'weight', units) : undefined,
            spokenLabel: 'Aircraft and weight',
            ...panel('weight'),
          },
          {
            label: 'Winds',
            value: source
              ? SOURCES[source]
              : winds?.status === 'fetched'
                ? SOURCES.forecast
                : isRouted(plan)
                  ? '…'
                  : SOURCES.none,
            caution: source === 'none',
            ...panel('winds'),
          },
        ]}
      />
      {(open === 'departure' || open === 'arrival') && (
        <AirportSheet
          title={ENDS[open].name}
          onPick={(airport) => onEdit(chooseAirport(open, airport))}
          onClose={close}
        />
      )}
      {open === 'weight' && performance && (
        <WeightForm
          plan={plan}
          onEdit={onEdit}
          performance={performance}
          aloft={aloft}
          onDone={close}
        />
      )}
      {open === 'winds' && (
        <Card>
          {ranked && (
            <Words size="small">
              {winds?.status === 'unavailable'
                ? `No forecast: ${winds.reason}`
                : describeWinds(ranked.forecast)}
            </Words>
          )}
          {isRouted(plan) ? (
            <>
              <WindsForm
                winds={plan.cruise.winds}
                forecast={ranked?.forecast}
                onSave={(typed) => {
                  onEdit(setCruise({ winds: typed }));
                  close();
                }}
              />
              <PastedPages plan={plan} onEdit={onEdit} />
            </>
          ) : (
            <Words tone="note">Choose both airports first: winds are given for a route.</Words>
          )}
        </Card>
      )}
    </>
  );
}
