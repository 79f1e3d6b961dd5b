import { formatQuantity, quantityText } from '@turboprop/aero';
import { MAX_TERRAIN_FT, type Quantity } from '@turboprop/domain';
import { assuredByDataFt, levelName, type Trip } from '@turboprop/planner';
import { z } from 'zod';
import { Action } from '../../components/action.tsx';
import { optionalFigure, useForm } from '../../components/form.ts';
import { NumberField } from '../../components/number-field.tsx';
import { Sheet } from '../../components/sheet.tsx';
import type { SetCruise } from './tool-props.ts';

interface SheetProps {
  trip: Trip;
  onCruise: SetCruise;
  onClose: () => void;
}

interface FigureSheetProps extends SheetProps {
  title: string;
  label: string;
  hint: string;
  quantity: Quantity;
  min: number;
  max: number;
  value: number | undefined;
  toOptions: (value: number | undefined) => Parameters<SetCruise>[0];
}

/** Asks for one figure, which may be left blank. */
function FigureSheet(props: FigureSheetProps) {
  const { title, label, hint, quantity, min, max, value, trip, toOptions, onCruise, onClose } =
    props;
  const form = useForm({
    initial: { figure: quantityText(value, quantity, trip.units) },
    schema: z.object({ figure: optionalFigure(quantity, trip.units, { min, max, kept: value }) }),
    onSubmit({ figure }) {
      onCruise(toOptions(figure));
      onClose();
    },
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Action kind="primary" label="Apply" onPress={form.submitForm} />}
    >
      <NumberField
        label={label}
        hint={hint}
        autoFocus
        onSubmitEditing={form.submitForm}
        {...form.field('figure')}
      />
    </Sheet>
  );
}

/** No chart's minimum is closer than this to an airport on the route. */
const LEAST_HEIGHT_FT = 1000;

export function MinimumAltitudeSheet(props: SheetProps) {
  const { survey, cruise } = props.trip;
  return (
    <FigureSheet
      {...props}
      title="Minimum altitude"
      label="The chart’s minimum altitude"
      hint={`The highest MEA, MOCA or off-route altitude along the route. Left blank, the terrain data assures ${levelName(survey, assuredByDataFt(props.trip))} and above.`}
      quantity="altitude"
      min={Math.max(0, survey.arrivalFt, survey.aloft ? 0 : survey.departureFt) + LEAST_HEIGHT_FT}
      max={MAX_TERRAIN_FT}
      value={cruise.minimumAltitudeFt}
      toOptions={(minimumAltitudeFt) => ({ minimumAltitudeFt })}
    />
  );
}

export function HighestElevationSheet(props: SheetProps) {
  const { survey, cruise, units } = props.trip;
  const estimate = formatQuantity(survey.highestFt, 'altitude', units, { round: 'up' });
  return (
    <FigureSheet
      {...props}
      title="Highest elevation"
      label="Highest terrain or obstacle"
      hint={`Raise it from your chart, or leave it blank for the estimate of ${estimate}.`}
      quantity="altitude"
      min={survey.highestFt}
      max={MAX_TERRAIN_FT}
      value={cruise.terrainFt}
      toOptions={(terrainFt) => ({ terrainFt })}
    />
  );
}

export function ExtraFuelSheet(props: SheetProps) {
  const { cruise, performance } = props.trip;
  return (
    <FigureSheet
      {...props}
      title="Extra fuel"
      label="Fuel to keep beyond the reserve"
      hint="It is part of the fuel on board. A level that would burn into it is excluded."
      quantity="weight"
      min={0}
      max={performance.airframe.limits.usableFuelLb}
      value={cruise.extraFuelLb || undefined}
      toOptions={(extraFuelLb = 0) => ({ extraFuelLb })}
    />
  );
}
