import { formatCount, formatQuantity, scaleOf } from '@turboprop/aero';
import { MAX_ENVELOPE_POINTS, type Envelope, type UnitPrefs } from '@turboprop/domain';
import { Fragment } from 'react';
import { Circle, Polygon } from 'react-native-svg';
import { Action, IconAction } from '../../../components/action.tsx';
import { Grow } from '../../../components/layout.tsx';
import { DrawnText, Plot } from '../../../components/plot.tsx';
import { Words } from '../../../components/words.tsx';
import { usePalette } from '../../../theme/theme.ts';
import { figureOf, type Figure } from './figure.ts';
import { BesideFields, FieldRow, FormFigure, FormFold, type Modifying } from './form-fields.tsx';
import { cornerRows, type CornerRow } from './tail-form.ts';

const PATH = 'modifications.envelope';

interface EnvelopePlotProps {
  base: Envelope;
  rows: CornerRow[];
  units: UnitPrefs;
}

/** The pilot's points, numbered, over the outline that they replace. */
function EnvelopePlot({ base, rows, units }: EnvelopePlotProps) {
  const { accent, accentSoft, onAccent, outline } = usePalette();
  const [weight, arm] = [scaleOf('weight', units), scaleOf('arm', units)];
  const before = base.map(
    ({ weightLb, armIn }) => [arm.show(armIn), weight.show(weightLb)] as const,
  );
  const points = rows.flatMap(({ weightLb, armIn }, index) =>
    weightLb.stored === undefined || armIn.stored === undefined
      ? []
      : [
          {
            number: index + 1,
            at: [arm.show(armIn.stored), weight.show(weightLb.stored)] as const,
          },
        ],
  );
  const all = [...before, ...points.map(({ at }) => at)];
  return (
    <Plot
      label="The CG envelope, with the points listed below"
      height={240}
      x={{
        title: `CG (${arm.unit} aft of datum)`,
        values: all.flatMap(([x]) => [x - arm.show(1), x + arm.show(1)]),
      }}
      y={{ title: `Weight (${weight.unit})`, values: all.flatMap(([, y]) => [y * 0.97, y * 1.02]) }}
    >
      {(scales) => (
        <>
          <Polygon
            points={scales.points(points.map(({ at }) => at))}
            fill={accentSoft}
            fillOpacity={0.6}
            stroke={accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Polygon
            points={scales.points(before)}
            fill="none"
            stroke={outline}
            strokeDasharray="4 4"
          />
          {points.map(({ number, at: [x, y] }) => (
            <Fragment key={number}>
              <Circle cx={scales.x(x)} cy={scales.y(y)} r={9} fill={accent} />
              <DrawnText
                x={scales.x(x)}
                y={scales.y(y) + 4}
                textAnchor="middle"
                fontWeight="700"
                fill={onAccent}
              >
                {number}
              </DrawnText>
            </Fragment>
          ))}
        </>
      )}
    </Plot>
  );
}

const halfway = ({ stored: a }: Figure, { stored: b }: Figure) =>
  figureOf(a === undefined || b === undefined ? undefined : (a + b) / 2);

export function EnvelopeFold({ editing, base }: Modifying) {
  const { formik, units } = editing;
  const own = formik.values.modifications.envelope;
  const rows = own ?? cornerRows(base.envelope);
  const setRows = (next: CornerRow[] | undefined) => formik.setFieldValue(PATH, next);
  const top = formatQuantity(
    Math.max(...rows.map(({ weightLb }) => weightLb.stored ?? 0)),
    'weight',
    units,
  );

  function addAfter(index: number) {
    const [from, to] = [rows[index]!, rows[(index + 1) % rows.length]!];
    const added = {
      weightLb: halfway(from.weightLb, to.weightLb),
      armIn: halfway(from.armIn, to.armIn),
    };
    void setRows([...rows.slice(0, index + 1), added, ...rows.slice(index + 1)]);
  }

  return (
    <FormFold
      editing={editing}
      paths={[PATH]}
      icon="vector-polygon"
      title="CG envelope"
      detail={
        own
          ? `Your own: ${formatCount(own.length, 'point', 'points')}, up to ${top}`
          : `Unchanged, up to ${top}`
      }
    >
      <EnvelopePlot base={base.envelope} rows={rows} units={units} />
      {own && (
        <Words size="small">
          The points go in order around the envelope. The dashed line is the unchanged one.
        </Words>
      )}
      {own?.map((row, index) => (
        <FieldRow key={index}>
          <Grow>
            <FormFigure
              narrow
              editing={editing}
              path={`${PATH}.${index}.weightLb`}
              quantity="weight"
              label={`${index + 1}. Weight`}
              aria-label={`Point ${index + 1} weight`}
            />
          </Grow>
          <Grow>
            <FormFigure
              narrow
              editing={editing}
              path={`${PATH}.${index}.armIn`}
              quantity="arm"
              label="CG"
              aria-label={`Point ${index + 1} CG`}
            />
          </Grow>
          <BesideFields>
            <IconAction
              label={`Add a point after point ${index + 1}`}
              icon="plus"
              disabled={own.length >= MAX_ENVELOPE_POINTS}
              onPress={() => addAfter(index)}
            />
            <IconAction
              label={`Remove point ${index + 1}`}
              icon="trash-can-outline"
              disabled={own.length <= 3}
              onPress={() => setRows(own.filter((other) => other !== row))}
            />
          </BesideFields>
        </FieldRow>
      ))}
      {own ? (
        <Action
          kind="quiet"
          label="Use the unchanged envelope"
          onPress={() => setRows(undefined)}
        />
      ) : (
        <Action icon="pencil-outline" label="Edit the points" onPress={() => setRows(rows)} />
      )}
    </FormFold>
  );
}
