import { distanceNm } from '@turboprop/aero';
import {
  isGrass,
  isPaved,
  wetted,
  type Airport,
  type ClimbRequirement,
  type Runway,
  type Surface,
} from '@turboprop/domain';
import { climbInputs } from '../conditions/climb-requirement.ts';
import { SAME_FIELD_FT } from '../core/calculate.ts';
import type { Airfield } from '../core/calculator.ts';
import { carryAirport, carryNoWeather, carryRunway, carryWeather, type Carried } from './carry.ts';
import { WETNESS, type FieldReport } from './field-report.ts';

/** The carried conditions, with the airport and the report that they were given for. */
export interface Situation {
  carried: Carried;
  airfield?: Airfield;
  report?: FieldReport;
  /** The figures are from another day, at an airport that is not known. */
  unplaced?: boolean;
}

/** A new subject, and the carried values that change with it. */
export interface Fill extends Pick<Situation, 'airfield' | 'report'> {
  changes: Carried;
  /** Tells the pilot what no longer holds. */
  notice?: string;
}

export const afterFill = (
  { carried }: Situation,
  { airfield, report, changes }: Fill,
): Situation => ({
  carried: { ...carried, ...changes },
  airfield,
  report,
});

const NEARBY_NM = 25;
/** Charts and databases differ by this much on one airfield's elevation. */
const SAME_ELEVATION_FT = 50;

const carryClimb = (climb?: ClimbRequirement): Carried =>
  Object.fromEntries(
    Object.entries(climbInputs(climb)).map(([name, value]) => [`climb.${name}`, value]),
  );

const carrySurface = (surface: Surface, conditionCode?: number): Carried => ({
  'field.surface': surface,
  'field.conditionCode': conditionCode,
});

const surfaceIn = (carried: Carried) => (carried['field.surface'] ?? 'dry') as Surface;

/** Whether the carried conditions are those of some other place. */
function isElsewhere({ carried, airfield, unplaced }: Situation, { elevFt }: Airport): boolean {
  if (airfield || unplaced) return true;
  const byElevation = carried['field.way'] === 'elevation';
  const givenFt = carried[byElevation ? 'field.elevation' : 'field.altitude'];
  if (typeof givenFt !== 'number') return false;
  return (
    elevFt === null ||
    Math.abs(givenFt - elevFt) > (byElevation ? SAME_ELEVATION_FT : SAME_FIELD_FT)
  );
}

const NOTHING_OF_THE_RUNWAY = { ...carryRunway(undefined), ...carryClimb() };

function moveTo(situation: Situation, airfield: Airfield, typedRunwayStays: boolean): Fill {
  const { airport, variationDeg } = airfield;
  const here = carryAirport(airport, variationDeg);
  if (!isElsewhere(situation, airport)) {
    const changes = { ...(!typedRunwayStays && carryRunway(undefined)), ...here };
    return { airfield, report: situation.report, changes };
  }
  return {
    airfield,
    changes: { ...carryNoWeather(), ...NOTHING_OF_THE_RUNWAY, ...carrySurface('dry'), ...here },
    notice: `Cleared the runway and weather of ${situation.airfield?.airport.icao ?? 'the other airfield'}`,
  };
}

export function fillAirport(situation: Situation, chosen: Airfield): Fill {
  const { airfield, report } = situation;
  if (chosen.airport.icao !== airfield?.airport.icao) return moveTo(situation, chosen, false);
  return { airfield, report, changes: carryAirport(airfield.airport, airfield.variationDeg) };
}

/** The airport's data says whether a runway is paved, and the weather whether it is wet. */
function surfaceOn(runway: Runway | undefined, { carried, report }: Situation): Surface {
  const surface = surfaceIn(carried);
  if (runway?.surface === 'unpaved') return isGrass(surface) ? surface : 'unpaved';
  if (isPaved(surface) || (runway?.surface === 'unknown' && isGrass(surface))) return surface;
  const reported = report?.surface ?? 'dry';
  return surface === 'wetGrass' ? wetted(reported) : reported;
}

/** `remembered` is the climb that was last given for this runway end. */
export function fillRunway(
  situation: Situation,
  runway: Runway,
  remembered?: ClimbRequirement,
): Fill {
  const { airfield, report } = situation;
  // A climb that was typed before any runway was chosen is for this one.
  const climb = (remembered || airfield?.runway) && carryClimb(remembered);
  return {
    airfield: airfield && { ...airfield, runway },
    report,
    changes: { ...carryRunway(runway), ...climb, 'field.surface': surfaceOn(runway, situation) },
  };
}

/** Its runway goes with it, or those figures would pass for another airport's. */
export const forgetAirport = (situation: Situation): Fill => ({
  report: situation.report,
  changes: { ...NOTHING_OF_THE_RUNWAY, 'field.surface': surfaceOn(undefined, situation) },
});

/** The surface follows the report, unless the pilot has said that it is no better. */
function surfaceBy(report: FieldReport, { carried, report: earlier }: Situation): Carried {
  const surface = surfaceIn(carried);
  const hasCode = carried['field.conditionCode'] !== undefined;
  const isOwn = hasCode || WETNESS[surface] !== WETNESS[earlier?.surface ?? 'dry'];
  if (surface === 'unpaved' || (isOwn && WETNESS[surface] >= WETNESS[report.surface])) return {};
  if (!isGrass(surface) || report.surface === 'contaminated') {
    // A code that still describes a wet runway stays, since it only ever lengthens a landing.
    const keeps = hasCode && report.surface !== 'contaminated';
    return carrySurface(
      report.surface,
      keeps ? (carried['field.conditionCode'] as number) : undefined,
    );
  }
  return carrySurface(report.surface === 'wet' ? 'wetGrass' : 'dryGrass');
}

/** `station` is the reporting airport, where the database has it. */
export function fillReport(situation: Situation, report: FieldReport, station?: Airfield): Fill {
  const { airfield } = situation;
  const serves = station && airfield && distanceNm(station.airport, airfield.airport) <= NEARBY_NM;
  const moved: Fill =
    station && !serves ? moveTo(situation, station, true) : { ...situation, changes: {} };
  const surface = surfaceBy(report, afterFill(situation, moved));
  return {
    airfield: moved.airfield,
    report,
    changes: { ...moved.changes, ...carryWeather(report.weather), ...surface },
    notice: moved.notice,
  };
}
