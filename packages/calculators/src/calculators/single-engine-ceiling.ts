import { ok } from '@turboprop/domain';
import { ANTI_ICE, checkTakeoffWeight, WEIGHT } from '../conditions/aircraft.ts';
import { ISA_DEVIATION } from '../conditions/atmosphere.ts';
import { figure, row, type AlertLevel, type Row } from '../core/answer.ts';
import type { AircraftCalculator } from '../core/calculator.ts';
import { FIGURE } from '../core/figures.ts';
import { group, ifCharted, number } from '../core/input.ts';
import type { Worksheet } from '../core/worksheet.ts';

const MOUNTAIN_CLEARANCE_FT = 2000;

export function marginRow(sheet: Worksheet, marginFt: number): Row {
  const cell = figure(marginFt, 'altitude', { round: 'down', step: 100, signed: true });
  let level: AlertLevel | undefined;
  if (marginFt < 0) {
    level = 'danger';
    sheet.flag(level, 'belowTerrain', 'On one engine the aircraft cannot stay above the terrain.');
  } else if (marginFt < MOUNTAIN_CLEARANCE_FT) {
    level = 'caution';
    const least = sheet.show(FIGURE.altitude(MOUNTAIN_CLEARANCE_FT));
    sheet.flag(level, 'nearTerrain', `The ceiling clears the terrain by less than ${least}.`);
  }
  sheet.flag('note', 'trueAltitude', 'In low pressure or cold air the true altitude is lower.');
  return row('Margin over terrain', cell, { level });
}

export const TERRAIN = number('terrainFt', 'Terrain height', 'altitude', {
  min: -1500,
  max: 30_000,
  optional: true,
  carry: 'terrain',
});

interface CeilingInputs {
  weightLb: number;
  isaDevC: number;
  oatC?: number;
  antiIce: boolean;
  terrainFt?: number;
}

export const singleEngineCeiling: AircraftCalculator<CeilingInputs> = {
  kind: 'singleEngineCeiling',
  title: 'Single-Engine Ceiling',
  summary: 'The altitude where one engine climbs at 50 ft/min, and the margin over terrain',
  group: 'enRoute',
  tables: ['singleEngineCeiling'],
  form: [
    group('Air', ISA_DEVIATION, ifCharted(number('oatC', 'OAT at the ceiling', 'temperature'))),
    group('Aircraft', WEIGHT, ANTI_ICE),
    group('Terrain', TERRAIN),
  ],
  solve({ weightLb, isaDevC, oatC, antiIce, terrainFt }, sheet) {
    const read = sheet.read('singleEngineCeiling', { antiIce }, { isaDevC, oatC, weightLb });
    if (!read.success) return read;
    checkTakeoffWeight(sheet, weightLb);
    const { ceilingFt } = read.data;
    const marginFt = terrainFt === undefined ? null : ceilingFt - terrainFt;
    return ok({
      outputs: { ceilingFt, marginFt },
      headline: [
        row('Ceiling', FIGURE.ceiling(ceilingFt), {
          note: 'Pressure altitude; 50 ft/min, propeller feathered',
        }),
        ...(marginFt === null ? [] : [marginRow(sheet, marginFt)]),
        row('VYSE', FIGURE.speed(sheet.airframe.speeds.vyseKt)),
      ],
    });
  },
};
