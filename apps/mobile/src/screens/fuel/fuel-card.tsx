import { formatQuantity, quantityParts } from '@turboprop/aero';
import type { CruiseChoice } from '@turboprop/domain';
import {
  fuellingOf,
  isFuelBlank,
  loadFuel,
  planFuel,
  planLimits,
  upliftRow,
  type FuelPlan,
} from '@turboprop/flight-plan';
import { levelName, type Surroundings } from '@turboprop/planner';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Action } from '../../components/action.tsx';
import { FlagList } from '../../components/banner.tsx';
import { Stat, Tag } from '../../components/figures.tsx';
import { Card, Grow, Row, Stack } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { ScrollTarget } from '../../components/scroll-target.tsx';
import { Words } from '../../components/words.tsx';
import { SPACE } from '../../theme/theme.ts';
import { FuelDetails } from './fuel-details.tsx';
import type { FuelProps } from './fuel-props.ts';
import { FuelStops } from './fuel-stops.tsx';
import { OutOfRangeBanner } from './out-of-range-banner.tsx';
import { PolicyRow } from './policy-row.tsx';

function OnBoard({ plan: { load }, trip, fuel }: FuelProps & { fuel: FuelPlan }) {
  if (isFuelBlank(load)) return <Words size="small">Not loaded yet</Words>;
  const onBoard = `${formatQuantity(load.fuelLb, 'weight', trip.units)} on board`;
  if (load.fuelLb < fuel.parts.requiredLb) {
    return <Words size="small" tone="danger">{`${onBoard}: too little`}</Words>;
  }
  const checked = fuel.check.length === 0;
  return (
    <Words size="small" tone={checked ? 'good' : undefined} aria-live="polite">
      {checked ? `${onBoard}. Weight, balance and runway lengths are within limits.` : onBoard}
    </Words>
  );
}

function Required({ fuel, ...props }: FuelProps & { fuel: FuelPlan }) {
  const { plan, onEdit, trip } = props;
  const { units } = trip;
  const [open, setOpen] = useState(false);
  const fuelling = fuellingOf(trip, fuel, fuel.toLoadLb);
  const enough = plan.load.fuelLb >= fuel.parts.requiredLb;
  const uplift = upliftRow(enough ? plan.load.fuelLb : fuel.toLoadLb, plan.inTanksLb, units);
  return (
    <Card flush>
      <Stack gap="xs" style={styles.head}>
        <Row>
          <Grow>
            <Stat
              label={`Required fuel at ${levelName(trip.survey, fuel.flight.altitudeFt)}`}
              {...quantityParts(fuel.parts.requiredLb, 'weight', units, { round: 'up' })}
            />
          </Grow>
          {plan.load.fuelLb === fuel.toLoadLb ? (
            <Tag tone="good" label="Loaded" />
          ) : (
            fuelling && (
              <Action
                icon="gas-station-outline"
                label="Load this"
                onPress={() => onEdit(loadFuel(fuelling))}
              />
            )
          )}
        </Row>
        <OnBoard {...props} fuel={fuel} />
        <FlagList flags={fuel.check} />
      </Stack>
      <ListRow
        title="Fuel plan"
        detail={`${uplift.label}: ${uplift.cell}`}
        expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && <FuelDetails {...props} fuel={fuel} uplift={uplift} />}
    </Card>
  );
}

interface FuelCardProps extends FuelProps {
  /** The level that is chosen or offered. Without one, the fuel is for the level that it would allow. */
  choice: CruiseChoice | undefined;
  around: Surroundings;
}

/** How much to load for the cruise altitude step's level, or where to stop if no load is enough. */
export function FuelCard({ choice, around, ...props }: FuelCardProps) {
  const { plan, trip } = props;
  const limits = useMemo(() => planLimits(plan, trip.performance), [plan, trip.performance]);
  const fuel = useMemo(() => planFuel(plan, trip, choice, limits), [plan, trip, choice, limits]);
  if (fuel.status === 'unknown') return null;
  return (
    <ScrollTarget name="fuel">
      {fuel.status === 'solved' ? (
        <Required {...props} fuel={fuel} />
      ) : (
        <OutOfRangeBanner {...props} need={fuel} />
      )}
      {(fuel.status === 'outOfRange' || fuel.needsStop) && (
        <FuelStops {...props} around={around} limits={limits} />
      )}
      {fuel.status === 'outOfRange' && (
        <Card flush>
          <PolicyRow plan={plan} onEdit={props.onEdit} />
        </Card>
      )}
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({ head: { padding: SPACE.lg, paddingBottom: SPACE.sm } });
