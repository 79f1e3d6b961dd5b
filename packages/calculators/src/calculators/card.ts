import { ok, type Result } from '@turboprop/domain';
import { ANTI_ICE, TAKEOFF_FLAPS, TAKEOFF_WEIGHT } from '../conditions/aircraft.ts';
import { airSection, fieldGroup } from '../conditions/atmosphere.ts';
import { lengthInput, runwayGroups } from '../conditions/runway.ts';
import { windRows } from '../conditions/surface-wind.ts';
import { row } from '../core/answer.ts';
import type { AircraftCalculator, Findings } from '../core/calculator.ts';
import { FIGURE } from '../core/figures.ts';
import { group } from '../core/input.ts';
import { heaviest } from '../runway/limits.ts';
import { distanceRow } from '../runway/margin.ts';
import { runwayCaseOf, type RunwayCaseInputs } from '../runway/runway-case.ts';
import { limitRow } from '../runway/what-can-i-take.ts';
import { land } from './landing.ts';
import { CRUISE_LEVEL, cruiseSettingFt, landingSettingFt } from './pressurisation.ts';
import { takeOff } from './takeoff.ts';

type CardInputs = RunwayCaseInputs & {
  weightLb: number;
  landingLengthFt?: number;
  cruiseAltitudeFt?: number;
};

export const card: AircraftCalculator<CardInputs> = {
  kind: 'card',
  title: 'Takeoff and Landing Card',
  summary: 'Speeds, torque, field length, an immediate return and the controller, in one go',
  group: 'takeoff',
  tables: ['takeoff', 'takeoffSpeeds', 'takeoffSlope', 'takeoffWind'],
  form: [
    fieldGroup(),
    group('Aircraft', TAKEOFF_WEIGHT, TAKEOFF_FLAPS, ANTI_ICE),
    ...runwayGroups([
      lengthInput('takeoff'),
      { ...lengthInput('landing'), name: 'landingLengthFt' },
    ]),
    group('Pressurisation', { ...CRUISE_LEVEL, optional: true }),
  ],
  solve(inputs, sheet): Result<Findings> {
    const { weightLb, landingLengthFt, runwayLengthFt, cruiseAltitudeFt } = inputs;
    const found = runwayCaseOf('takeoff', inputs, sheet);
    if (!found.success) return found;
    const runway = found.data;
    const out = takeOff(sheet, runway, weightLb);
    if (!out.success) return out;

    const availableFt = landingLengthFt ?? runwayLengthFt;
    const back = land(sheet, { ...runway, use: 'landing', flaps: 'down', availableFt }, weightLb);
    if (!back.success) return back;
    if (landingLengthFt === undefined && availableFt !== undefined) {
      const message = 'The return assumes that the whole takeoff distance is available to land on.';
      sheet.flag('note', 'landingLengthAssumed', message);
    }
    const { vrefKt, distanceFt } = back.data;

    const settingFt = landingSettingFt(runway.pressureAltitudeFt, sheet);
    const cruise =
      cruiseAltitudeFt === undefined
        ? ok(null)
        : cruiseSettingFt(cruiseAltitudeFt, sheet, runway.pressureAltitudeFt);
    if (!cruise.success) return cruise;

    return ok({
      outputs: {
        ...out.data.outputs,
        vrefKt,
        landingDistanceFt: distanceFt,
        settingFt,
        cruiseSettingFt: cruise.data,
      },
      headline: [
        ...out.data.headline,
        out.data.torque,
        row('Return VREF', FIGURE.leastSpeed(vrefKt)),
      ],
      runway: out.data.bar,
      sections: [
        {
          title: 'Immediate return, flaps down',
          rows: [
            distanceRow(sheet, 'Distance from 50 ft', distanceFt, availableFt),
            row('VYSE', FIGURE.speed(sheet.airframe.speeds.vyseKt)),
          ],
        },
        {
          title: 'Pressure controller',
          rows: [
            row('For a return', FIGURE.altitude(settingFt)),
            ...(cruise.data === null ? [] : [row('For the cruise', FIGURE.altitude(cruise.data))]),
          ],
        },
        {
          title: 'Weight and wind',
          rows: [
            limitRow('Heaviest weight', heaviest(sheet, runway), FIGURE.limitingWeight),
            ...windRows(runway),
          ],
        },
        airSection(runway),
      ],
    });
  },
};
