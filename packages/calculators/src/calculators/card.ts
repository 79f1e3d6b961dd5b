import { ok, type Result } from '@turboprop/domain';
import { ANTI_ICE, TAKEOFF_FLAPS, TAKEOFF_WEIGHT } from '../conditions/aircraft.ts';
import { airSection, fieldGroup } from '../conditions/atmosphere.ts';
import { CLIMB_GROUPS } from '../conditions/climb-requirement.ts';
import { lengthInput, runwayGroups, TAKEOFF_RULE } from '../conditions/runway.ts';
import { runwayWindRows } from '../conditions/surface-wind.ts';
import { row } from '../core/answer.ts';
import type { AircraftCalculator, Findings } from '../core/calculator.ts';
import { FIGURE } from '../core/figures.ts';
import { group } from '../core/input.ts';
import { heaviest } from '../runway/limits.ts';
import { distanceRow } from '../runway/margin.ts';
import { runwayCaseOf, type RunwayCaseInputs } from '../runway/runway-case.ts';
import { flagSurface, surfaceEffectOf } from '../runway/surface.ts';
import { limitRow } from '../runway/what-can-i-take.ts';
import { land } from './landing.ts';
import { CRUISE_LEVEL, cruiseSettingFt, landingSettingFt } from './pressurisation.ts';
import { takeOff, TAKEOFF_TABLES } from './takeoff.ts';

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
  tables: TAKEOFF_TABLES,
  form: [
    fieldGroup(),
    group('Aircraft', TAKEOFF_WEIGHT, TAKEOFF_FLAPS, ANTI_ICE, TAKEOFF_RULE),
    ...runwayGroups([
      lengthInput('takeoff'),
      { ...lengthInput('landing'), name: 'landingLengthFt' },
    ]),
    ...CLIMB_GROUPS,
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
    const surface = surfaceEffectOf(
      'landing',
      runway.condition,
      sheet.performance.tail.runwayPolicy,
    );
    if (!surface.success) return surface;
    flagSurface(sheet, surface.data);
    // An operator's landing factor is for planning a destination, not for an emergency.
    const returning = { use: 'landing', flaps: 'down', landingFactor: 1 } as const;
    const back = land(
      sheet,
      { ...runway, ...returning, surface: surface.data, availableFt },
      weightLb,
    );
    if (!back.success) return back;
    if (landingLengthFt === undefined && availableFt !== undefined) {
      const message = 'The return assumes that the whole takeoff distance is available to land on.';
      sheet.flag('note', 'landingLengthAssumed', message);
    }
    const { vrefKt, requiredFt: distanceFt } = back.data;

    const setting = landingSettingFt(runway.pressureAltitudeFt, sheet);
    if (!setting.success) return setting;
    const settingFt = setting.data;
    const cruise =
      cruiseAltitudeFt === undefined
        ? ok(null)
        : cruiseSettingFt(cruiseAltitudeFt, sheet, runway.pressureAltitudeFt);
    if (!cruise.success) return cruise;
    const limit = heaviest(sheet, runway);

    return ok({
      outputs: {
        ...out.data.outputs,
        maxWeightLb: limit.success ? limit.data.value : null,
        limitedBy: limit.success ? limit.data.by : 'chart',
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
      restsOn: out.data.restsOn,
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
            limitRow('Heaviest weight', limit, FIGURE.limitingWeight),
            ...runwayWindRows(sheet, runway),
          ],
        },
        ...out.data.sections,
        airSection(runway),
      ],
    });
  },
};
