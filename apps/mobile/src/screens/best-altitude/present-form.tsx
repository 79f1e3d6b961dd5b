import { quantityText } from '@turboprop/aero';
import type { RoutedPlan, Waypoint } from '@turboprop/domain';
import type { Present } from '@turboprop/flight-plan';
import { readPresentLevel } from '@turboprop/planner';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Action } from '../../components/action.tsx';
import { optionalFigure, readText, typedFigure, useForm } from '../../components/form.ts';
import { Card, Grow, Row } from '../../components/layout.tsx';
import { NumberField } from '../../components/number-field.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import { trueNow } from '../../services/clock.ts';
import { WaypointSheet } from '../airports/waypoint-sheet.tsx';

const MOST_FUEL_LB = 8000;

interface PresentFormProps {
  plan: RoutedPlan;
  /** Only its level is offered again: the fuel and the place have moved on. */
  earlier: Present | undefined;
  onGive: (present: Present) => void;
}

/** Where the flight is now. */
export function PresentForm({ plan, earlier, onGive }: PresentFormProps) {
  const units = useUnits();
  const [place, setPlace] = useState<Waypoint>();
  const [searching, setSearching] = useState(false);
  const form = useForm({
    initial: {
      altitudeFt: quantityText(earlier?.altitudeFt, 'altitude', units),
      fuelLb: '',
      toGoNm: '',
    },
    schema: z
      .object({
        altitudeFt: readText(readPresentLevel),
        fuelLb: typedFigure('weight', units, { min: 1, max: MOST_FUEL_LB }),
        toGoNm: optionalFigure('distance', units, { min: 1 }),
      })
      .refine(({ toGoNm }) => toGoNm ?? place, {
        path: ['toGoNm'],
        error: 'Enter this, or a position',
      }),
    onSubmit: ({ toGoNm, ...figures }) =>
      onGive({
        ...figures,
        where: toGoNm ? { toGoNm } : { place: place! },
        at: trueNow().toISOString(),
      }),
  });
  const overhead = form.values.toGoNm === '' ? place : undefined;
  return (
    <Card>
      <Row style={styles.pair}>
        <Grow>
          <NumberField label="Present level" placeholder="230" {...form.field('altitudeFt')} />
        </Grow>
        <Grow>
          <NumberField label="Fuel on board" {...form.field('fuelLb')} />
        </Grow>
      </Row>
      <NumberField
        label={`Distance to go to ${plan.arrival.airport.icao}`}
        hint={plan.waypoints.length > 0 ? 'Along the route' : undefined}
        onSubmitEditing={form.submitForm}
        {...form.field('toGoNm')}
      />
      <Action
        kind="quiet"
        icon="crosshairs"
        label={overhead ? `Over ${overhead.name}` : 'Or give a position'}
        onPress={() => setSearching(true)}
      />
      <Action kind="primary" label="Rank from here" onPress={form.submitForm} />
      {searching && (
        <WaypointSheet
          title="Present position"
          near={plan.arrival.airport}
          nearName={plan.arrival.airport.icao}
          onPick={(picked) => {
            setPlace(picked);
            void form.setFieldValue('toGoNm', '');
          }}
          onClose={() => setSearching(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
