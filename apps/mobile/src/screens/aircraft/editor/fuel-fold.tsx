import { formatCount, formatQuantity } from '@turboprop/aero';
import { MAX_FUEL_ROWS } from '@turboprop/domain';
import { useState } from 'react';
import { Action, IconAction } from '../../../components/action.tsx';
import { Grow } from '../../../components/layout.tsx';
import { Words } from '../../../components/words.tsx';
import { BLANK, figureOf } from './figure.ts';
import { BesideFields, FieldRow, FormFigure, FormFold, type Modifying } from './form-fields.tsx';
import { fuelRows, type FuelRow } from './tail-form.ts';

const PATH = 'modifications.fuelMoments';
const NEW_ROW: FuelRow = { fuelLb: BLANK, momentLbIn: BLANK };
const EMPTY_TANKS: FuelRow = { fuelLb: figureOf(0), momentLbIn: figureOf(0) };
/** Extra tanks add to the end of a long table, so that is the part on show. */
const ROWS_SHOWN = 4;

export function FuelFold({ editing, base }: Modifying) {
  const { formik, units, errors } = editing;
  const own = formik.values.modifications.fuelMoments;
  const rows = own ?? fuelRows(base.fuelMoments);
  const [from, setFrom] = useState(Math.max(0, rows.length - ROWS_SHOWN));
  const wrong = rows.findIndex((_, index) =>
    Object.keys(errors).some((path) => path.startsWith(`${PATH}.${index}.`)),
  );
  const first = Math.min(from, wrong < 0 ? rows.length - 1 : wrong);
  const setRows = (next: FuelRow[] | undefined) => formik.setFieldValue(PATH, next);
  const most = formatQuantity(
    Math.max(...rows.map(({ fuelLb }) => fuelLb.stored ?? 0)),
    'weight',
    units,
  );
  const armOf = ({ fuelLb, momentLbIn }: FuelRow) =>
    fuelLb.stored && momentLbIn.stored
      ? `Arm ${formatQuantity(momentLbIn.stored / fuelLb.stored, 'arm', units)}`
      : undefined;

  function start(next: FuelRow[]) {
    setFrom(Math.max(0, next.length - ROWS_SHOWN));
    void setRows(next);
  }

  return (
    <FormFold
      editing={editing}
      paths={[PATH]}
      icon="gas-station-outline"
      title="Fuel moments"
      detail={`${own ? 'Your own' : 'Unchanged'}, up to ${most}`}
    >
      <Words size="small">
        Each row is the fuel on board and its whole moment, not ÷ 100. They must reach the usable
        fuel.
      </Words>
      {own ? (
        <>
          {first > 0 && (
            <Action
              kind="quiet"
              label={`Show the first ${formatCount(first, 'row', 'rows')}`}
              onPress={() => setFrom(0)}
            />
          )}
          {own.map(
            (row, index) =>
              index >= first && (
                <FieldRow key={index}>
                  <Grow>
                    <FormFigure
                      narrow
                      editing={editing}
                      path={`${PATH}.${index}.fuelLb`}
                      quantity="weight"
                      label="Fuel"
                      aria-label={`Fuel of row ${index + 1}`}
                    />
                  </Grow>
                  <Grow>
                    <FormFigure
                      narrow
                      editing={editing}
                      path={`${PATH}.${index}.momentLbIn`}
                      quantity="moment"
                      label="Moment"
                      aria-label={`Moment of row ${index + 1}`}
                      hint={armOf(row)}
                    />
                  </Grow>
                  <BesideFields>
                    <IconAction
                      label={`Remove fuel row ${index + 1}`}
                      icon="trash-can-outline"
                      disabled={own.length <= 2}
                      onPress={() => setRows(own.filter((_, at) => at !== index))}
                    />
                  </BesideFields>
                </FieldRow>
              ),
          )}
          <Action
            icon="plus"
            label="Add a fuel row"
            disabled={own.length >= MAX_FUEL_ROWS}
            onPress={() => setRows([...own, NEW_ROW])}
          />
          <Action
            kind="quiet"
            label="Use the unchanged moments"
            onPress={() => setRows(undefined)}
          />
        </>
      ) : (
        <>
          <Action
            icon="plus"
            label="Add rows for extra tanks"
            onPress={() => start([...rows, NEW_ROW])}
          />
          <Action
            icon="pencil-outline"
            label="Type a new table"
            onPress={() => start([EMPTY_TANKS, NEW_ROW])}
          />
        </>
      )}
    </FormFold>
  );
}
