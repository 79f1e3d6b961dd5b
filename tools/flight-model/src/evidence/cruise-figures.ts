import { join } from 'node:path';
import { cruiseModeSchema } from '@turboprop/domain';
import type { OutputOf } from '@turboprop/tables';
import { z } from 'zod';
import { AIRFRAMES } from '../aircraft/airframes.ts';
import { readCsv } from '../csv.ts';
import { cruiseCase, figure } from './cases.ts';
import type { Figure } from './figure.ts';

const rowSchema = z.object({
  mode: cruiseModeSchema,
  pressure_alt_ft: z.number(),
  isa_dev_c: z.number(),
  weight_lb: z.number(),
  torque_ftlb_per_engine: z.number().nullable(),
  fuel_flow_pph_per_engine: z.number().nullable(),
  kias: z.number().nullable(),
  ktas: z.number(),
});
export type CruiseRow = z.infer<typeof rowSchema>;

/** B's published cruise tables, which may not be redistributed. */
export const readCruiseRows = (referenceDir: string): CruiseRow[] =>
  ['b-cruise.csv', 'b-cruise-cold.csv'].flatMap((name) =>
    readCsv(join(referenceDir, 'aircraft', name), rowSchema),
  );

/** The fit sees nothing of one temperature, one weight and two altitudes. */
const isKeptFromFit = (row: CruiseRow): boolean =>
  row.isa_dev_c === 20 || row.weight_lb === 10_000 || [4000, 28_000].includes(row.pressure_alt_ft);

/** The formula of the range speed was chosen by its errors on every row. */
const useOf = (row: CruiseRow): Figure['use'] =>
  !isKeptFromFit(row) ? 'fitted' : row.mode === 'range' ? 'consulted' : 'held out';

export function cruiseFigures(row: CruiseRow): Figure[] {
  const { mode, pressure_alt_ft: altitudeFt, isa_dev_c: isaDevC, weight_lb: weightLb } = row;
  const atTorqueLimit = row.torque_ftlb_per_engine === AIRFRAMES.B.fullTorqueFtLb;
  const why = (output: OutputOf<'cruise'>): Figure['dependent'] =>
    output === 'iasKt' ? 'restated' : output === 'torquePct' && atTorqueLimit ? 'input' : undefined;
  const of = (
    target: Figure['target'],
    output: OutputOf<'cruise'>,
    value: number | null,
    scale = 1,
  ) =>
    value === null
      ? []
      : figure(
          target,
          useOf(row),
          `${mode}, ${altitudeFt} ft, ISA ${isaDevC}, ${weightLb} lb`,
          value * scale,
          { ...cruiseCase(output, mode, altitudeFt, isaDevC, weightLb), dependent: why(output) },
        );
  const flow = (target: Figure['target']) =>
    of(target, 'fuelFlowLbPerHr', row.fuel_flow_pph_per_engine, mode === 'singleEngine' ? 1 : 2);
  return mode === 'range'
    ? [of('rangeSpeed', 'tasKt', row.ktas), flow('rangeFlow')].flat()
    : [
        of('cruiseSpeed', 'tasKt', row.ktas),
        flow('cruiseFlow'),
        of(
          'cruiseTorque',
          'torquePct',
          row.torque_ftlb_per_engine,
          100 / AIRFRAMES.B.fullTorqueFtLb,
        ),
        of('cruiseIndicated', 'iasKt', row.kias),
      ].flat();
}
